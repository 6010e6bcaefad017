/** Metro resolves an imported asset to its id in the asset registry. */
declare module "*.ttf" {
  const assetModule: number;
  export default assetModule;
}
