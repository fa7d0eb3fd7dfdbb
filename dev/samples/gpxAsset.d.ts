declare module '*.gpx' {
  const assetModule: number;
  export default assetModule;
}
