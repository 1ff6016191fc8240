import { TEST_DEVICE_IDS } from '../../../dev/mock-relay/testDevices';
import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../src/contracts/deviceState';
import { MAX_DESIGN_NAME_LENGTH, type Design } from '../../../src/domain/designs/design';
import { MAX_NICKNAME_LENGTH } from '../../../src/domain/device';
import { createScene, createTextElement } from '../../support/images/createScenes';

export const NICKNAMES = ['Office', 'Home study', 'Studio'];

/** Names of the maximum length. A name without spaces cannot wrap between words. */
export const LONG_NAMES = [
  {
    suffix: 'long-names',
    nickname: 'Meeting room on the west floor',
    designName: 'Workshop with the Amsterdam product team',
  },
  {
    suffix: 'unbroken-names',
    nickname: 'W'.repeat(MAX_NICKNAME_LENGTH),
    designName: 'W'.repeat(MAX_DESIGN_NAME_LENGTH),
  },
];

const SIGNS = [
  { name: 'Deep work', text: 'DEEP\nWORK', background: '#111827' },
  { name: 'On a call', text: 'ON A\nCALL', background: '#BE185D' },
  { name: 'Come in', text: 'COME\nIN', background: '#0F766E' },
  { name: 'Out today', text: 'OUT\nTODAY', background: '#B45309' },
];

/** The designs belong to the first display and are sorted newest first. */
export function createDesigns(count: number, overrides: Partial<Design> = {}): Design[] {
  return Array.from({ length: count }, (_, index) => {
    const { name, text, background } = SIGNS[index % SIGNS.length]!;
    return {
      ...createScene([createTextElement({ text, fontSize: 52 })], background),
      id: `design-${index}`,
      deviceId: TEST_DEVICE_IDS.normal,
      name: index < SIGNS.length ? name : `${name} ${index}`,
      width: SCREEN_WIDTH,
      height: SCREEN_HEIGHT,
      updatedAt: new Date(Date.now() - (index + 1) * 3_600_000).toISOString(),
      lastAppliedAt: null,
      ...overrides,
    };
  });
}
