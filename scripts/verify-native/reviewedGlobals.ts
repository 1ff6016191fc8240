/** Globals that Hermes lacks and that a package references safely, by package name. */
export const REVIEWED_GLOBALS: Record<string, string[]> = {
  // Guarded by `typeof`.
  '@react-navigation/stack': ['document'],
  buffer: ['SharedArrayBuffer'],
  'compare-versions': ['define'],
  moment: ['define'],
  react: ['reportError'],
  'react-reconciler': ['reportError'],
  scheduler: ['MessageChannel', 'nativeRuntimeScheduler'],
  slugify: ['define'],
  'whatwg-fetch': ['define'],

  // The package defines this global itself.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],

  // react-native-get-random-values defines `crypto`; uuid tests for `randomUUID` before calling it.
  uuid: ['crypto'],

  // Only the `relativetime` and `list` formats, which no string uses, and `dir()`, inside a `try`.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],

  // The first is guarded by `typeof`. The second runs only when `cloneDeep` copies an Error.
  'es-toolkit': ['SharedArrayBuffer', 'structuredClone'],

  // Only the web implementation and the Jest utilities.
  'react-native-reanimated': [
    'HTMLElement',
    'MutationObserver',
    'document',
    'getComputedStyle',
    'jest',
    'location',
    'structuredClone',
  ],

  '@shopify/react-native-skia': [
    // Installed by its native module.
    'SkiaApi',
    'SkiaViewApi',
    // Only the web implementation.
    'Buffer',
    'HTMLCanvasElement',
    'HTMLImageElement',
    'HTMLVideoElement',
    'ImageBitmap',
    'OffscreenCanvas',
    'SVGImageElement',
    'VideoFrame',
    'jest',
  ],
};
