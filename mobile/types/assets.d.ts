// Metro turns these imports into references that expo-asset and expo-image understand.
declare module '*.png' {
  const asset: number;
  export default asset;
}
declare module '*.wav' {
  const asset: number;
  export default asset;
}
