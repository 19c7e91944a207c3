declare module '*.db' {
  /** The id under which Metro registers the file as an asset. */
  const assetId: number;
  export default assetId;
}
