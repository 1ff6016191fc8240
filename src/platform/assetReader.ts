export const STATUS_ICON_NAMES = ['busy', 'free', 'meeting', 'backSoon', 'lunch'] as const;

export type StatusIconName = (typeof STATUS_ICON_NAMES)[number];

/** TrueType files as base64. */
export interface FontData {
  regular: string;
  heavy: string;
  /** Fonts for other scripts, in priority order. Empty on the phone, which has system fonts. */
  fallbacks: string[];
}

/** Reads the content of files that ship with the app, for offscreen rendering. */
export interface AssetReader {
  readFonts(): Promise<FontData>;
  /** The content of `src/assets/status-icons/<name>.png` as base64. */
  readStatusIcon(name: StatusIconName): Promise<string>;
}
