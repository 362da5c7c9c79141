import { Asset } from 'expo-asset';

/** Returns a `file:` URI with the content of a bundled file, given the value of its `import`. */
export async function getAssetFileUri(assetId: number): Promise<string> {
  // In an Android release, `fromModule` marks an image as downloaded and sets `localUri` to a
  // resource name. Only a new instance copies the resource into a file.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}.${type}" has no localUri`);
  return localUri;
}
