export const readAsset = async asset =>
  new Uint8Array(await asset.file.arrayBuffer());
