function splitNames(names: string): string[] {
  return names.trim().split(/\s+/);
}

const HERMES_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int8Array Int16Array
  Int32Array JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp
  Set String Symbol SyntaxError TextEncoder TypeError URIError Uint8Array Uint8ClampedArray
  Uint16Array Uint32Array WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent
  encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined
  unescape Intl Intl.Collator Intl.DateTimeFormat Intl.NumberFormat Intl.getCanonicalLocales
`);

const REACT_NATIVE_GLOBALS = splitNames(`
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest cancelAnimationFrame cancelIdleCallback clearImmediate
  clearInterval clearTimeout console fetch global nativePerformanceNow navigator performance process
  queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout
  window
`);

/** Installed by intl-pluralrules, which src/i18n/createI18n.ts imports. */
const POLYFILLED_GLOBALS = ['Intl.PluralRules'];

export const AVAILABLE_GLOBALS: ReadonlySet<string> = new Set([
  ...HERMES_GLOBALS,
  ...REACT_NATIVE_GLOBALS,
  ...POLYFILLED_GLOBALS,
]);
