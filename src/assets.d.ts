// Metro resolves an imported file to its asset id.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

declare module '*.onnx' {
  const asset: number;
  export default asset;
}
