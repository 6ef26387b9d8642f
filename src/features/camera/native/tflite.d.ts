declare module '*.tflite' {
  /** The bundler's number for the asset. */
  const assetId: number;
  export default assetId;
}
