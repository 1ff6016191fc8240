import { readFileSync } from 'node:fs';
import path from 'node:path';

import { STATUS_ICON_NAMES } from '../../src/platform/assetReader';
import { BACKDROP, clipToRoundedSquare, createSvg, LIT_DISPLAY, SILHOUETTE } from './artwork';

export interface IconTarget {
  /** Relative to the project root. */
  outputPath: string;
  svg: string;
  sizePx: number;
  /** App Store Connect rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const IOS_CATALOG = 'ios/Glowsign/Images.xcassets';
const IOS_ICON_SIZES_PX = [40, 58, 60, 80, 87, 120, 180, 1024];
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const STATUS_ICON_SIZE_PX = 192;
const LAUNCH_LOGO_SIZE = 160;

/** A launcher shows the middle 72 of 108 dp; this size keeps the body inside the 66 dp safe zone. */
const ADAPTIVE_VIEW_SIZE = 1700;
const LAUNCH_LOGO = createSvg(LIT_DISPLAY, 1200);

function listStatusIcons(): IconTarget[] {
  return STATUS_ICON_NAMES.map(name => ({
    outputPath: `src/assets/status-icons/${name}.png`,
    svg: readFileSync(path.join(__dirname, 'status-icons', `${name}.svg`), 'utf8'),
    sizePx: STATUS_ICON_SIZE_PX,
  }));
}

function listIosIcons(): IconTarget[] {
  const appIcons = IOS_ICON_SIZES_PX.map(sizePx => ({
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/icon-${sizePx}.png`,
    svg: createSvg(BACKDROP + LIT_DISPLAY),
    sizePx,
    isOpaque: true,
  }));
  const launchLogos = [2, 3].map(scale => ({
    outputPath: `${IOS_CATALOG}/LaunchLogo.imageset/logo@${scale}x.png`,
    svg: LAUNCH_LOGO,
    sizePx: LAUNCH_LOGO_SIZE * scale,
  }));
  return [...appIcons, ...launchLogos];
}

function listAndroidIcons(): IconTarget[] {
  const createLegacyIcon = (cornerRadius: number): string =>
    createSvg(clipToRoundedSquare(BACKDROP + LIT_DISPLAY, cornerRadius), 1100);
  const resources = [
    { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: createLegacyIcon(200) },
    { type: 'mipmap', name: 'ic_launcher_round', sizeDp: 48, svg: createLegacyIcon(512) },
    {
      type: 'mipmap',
      name: 'ic_launcher_foreground',
      sizeDp: 108,
      svg: createSvg(LIT_DISPLAY, ADAPTIVE_VIEW_SIZE),
    },
    {
      type: 'mipmap',
      name: 'ic_launcher_monochrome',
      sizeDp: 108,
      svg: createSvg(SILHOUETTE, ADAPTIVE_VIEW_SIZE),
    },
    { type: 'drawable', name: 'ic_notification', sizeDp: 24, svg: createSvg(SILHOUETTE, 742) },
    { type: 'drawable', name: 'launch_logo', sizeDp: LAUNCH_LOGO_SIZE, svg: LAUNCH_LOGO },
  ];
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    resources.map(({ type, name, sizeDp, svg }) => ({
      outputPath: `android/app/src/main/res/${type}-${density}/${name}.png`,
      svg,
      sizePx: sizeDp * scale,
    })),
  );
}

export function listIconTargets(): IconTarget[] {
  return [...listStatusIcons(), ...listIosIcons(), ...listAndroidIcons()];
}
