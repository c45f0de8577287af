/** The lists in this file were read from the source of this Hermes version. */
export const HERMES_VERSION = '250829098.0.17';

function splitNames(names: string): string[] {
  return names.trim().split(/\s+/);
}

const HERMES_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`);

const REACT_NATIVE_GLOBALS = splitNames(`
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers Request Response
  WebSocket XMLHttpRequest cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window`);

/** Names that Metro's module system and React Native's renderer use. */
const INTERNAL_GLOBALS = splitNames(
  'RN$Bridgeless __d __r nativeFabricUIManager nativePerformanceNow require',
);

/** Installed by the first two imports of index.js. */
const POLYFILLED_GLOBALS = splitNames(`
  DOMException ReadableStream TextDecoder TransformStream URL URLSearchParams WritableStream crypto
  expo structuredClone`);

export const AVAILABLE_GLOBALS = new Set([
  ...HERMES_GLOBALS,
  ...REACT_NATIVE_GLOBALS,
  ...INTERNAL_GLOBALS,
  ...POLYFILLED_GLOBALS,
]);

/** Missing members, matched by the name of the global or variable that holds them. */
export const MISSING_MEMBERS = new Set(
  splitNames(`
  AbortSignal.abort Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat
  Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf
  JSON.rawJSON Map.groupBy Math.f16round Math.sumPrecise Object.groupBy RegExp.escape
  Uint8Array.fromBase64 Uint8Array.fromHex crypto.randomUUID crypto.subtle signal.throwIfAborted`),
);

/** Missing instance methods whose names are distinctive enough to match without type information. */
export const MISSING_METHODS = new Set(
  splitNames(`
  formatRange formatRangeToParts getOrInsert getOrInsertComputed toSorted transferToFixedLength`),
);

export const MISSING_ITERATOR_METHODS = new Set(
  splitNames('drop every filter find flatMap forEach map reduce some take toArray'),
);
