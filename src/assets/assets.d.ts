// Metro resolves an imported asset to its identifier in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
