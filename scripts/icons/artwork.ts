/** The app icon as SVG. All coordinates are on the 1024x1024 canvas of the iOS icon. */

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const LED_COLORS = ['#FF4D6D', '#FF9636', '#FFDD4A', '#3DE58A', '#2FD8F5', '#4C8DFF', '#B06CFF'];
const LED_SPACING = 58;
const LED_Y = 773;

const BODY = 'x="232" y="172" width="560" height="680" rx="116"';
const SCREEN = 'x="268" y="208" width="488" height="496" rx="82"';
/** A "G" made of the ring and bar of the Busy status. */
const LETTER = `d="M601 357A133 133 0 1 0 645 456H524" fill="none" stroke-width="58"
  stroke-linecap="round" stroke-linejoin="round"`;

const DEFINITIONS = `<defs>
  <linearGradient id="backdrop" x2="0" y2="1">
    <stop stop-color="#14233F"/><stop offset="1" stop-color="#070B16"/>
  </linearGradient>
  <linearGradient id="body" x2="0.5" y2="1">
    <stop stop-color="#2B3648"/><stop offset="0.45" stop-color="#0D1119"/>
    <stop offset="1" stop-color="#05070B"/>
  </linearGradient>
  <linearGradient id="rim" x2="0" y2="1">
    <stop stop-color="#FFFFFF" stop-opacity="0.5"/>
    <stop offset="1" stop-color="#FFFFFF" stop-opacity="0.14"/>
  </linearGradient>
  <linearGradient id="screen" x2="1" y2="1">
    <stop stop-color="#3DBBFF"/><stop offset="0.5" stop-color="#1677D2"/>
    <stop offset="1" stop-color="#4A3FD0"/>
  </linearGradient>
  ${[10, 22, 62]
    .map(
      radius => `<filter id="blur${radius}" filterUnits="userSpaceOnUse" x="-256" y="-256"
        width="1536" height="1536" color-interpolation-filters="sRGB">
        <feGaussianBlur stdDeviation="${radius}"/></filter>`,
    )
    .join('')}
</defs>`;

function drawLeds(radius: number, fill?: string): string {
  return LED_COLORS.map((color, index) => {
    const x = CENTER + (index - 3) * LED_SPACING;
    return `<circle cx="${x}" cy="${LED_Y}" r="${radius}" fill="${fill ?? color}"/>`;
  }).join('');
}

/** The light on the wall: the body's outline, blurred, with one dash in each LED colour. */
function drawGlow(): string {
  const dashCount = LED_COLORS.length;
  // An outline starts at the top left corner; this offset moves red to the bottom left one.
  const startOffset = 2.3;
  const dashes = LED_COLORS.map(
    (color, index) => `<rect ${BODY} stroke="${color}" pathLength="${dashCount}"
      stroke-dasharray="1 ${dashCount - 1}" stroke-dashoffset="${startOffset - index}"/>`,
  );
  return `<g fill="none" stroke-width="170" filter="url(#blur62)">${dashes.join('')}</g>`;
}

export const BACKDROP =
  '<rect x="-512" y="-512" width="2048" height="2048" fill="url(#backdrop)"/>';

export const LIT_DISPLAY = `${drawGlow()}
  <rect ${BODY} fill="url(#body)" stroke="url(#rim)" stroke-width="5"/>
  <rect ${SCREEN} fill="url(#screen)"/>
  <path ${LETTER} stroke="#CFEFFF" opacity="0.7" filter="url(#blur22)"/>
  <path ${LETTER} stroke="#FFFFFF"/>
  <g filter="url(#blur10)">${drawLeds(23)}</g>
  ${drawLeds(16)}
  <g opacity="0.7">${drawLeds(7, '#FFFFFF')}</g>`;

/** Android tints themed and notification icons, so only the alpha channel matters. */
export const SILHOUETTE = `<mask id="cutouts">
    <rect ${BODY} fill="#FFFFFF"/>
    <path ${LETTER} stroke="#000000"/>
    ${drawLeds(20, '#000000')}
  </mask>
  <rect ${BODY} fill="#FFFFFF" mask="url(#cutouts)"/>`;

export function clipToRoundedSquare(content: string, cornerRadius: number): string {
  return `<clipPath id="outline">
      <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}"/>
    </clipPath>
    <g clip-path="url(#outline)">${content}</g>`;
}

/** A `viewSize` above 1024 adds a margin around the canvas; a smaller one crops it. */
export function createSvg(content: string, viewSize: number = CANVAS_SIZE): string {
  const origin = CENTER - viewSize / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${DEFINITIONS}${content}</svg>`;
}
