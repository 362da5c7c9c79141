import { disk } from './expoFileSystem';

interface AssetDescriptor {
  name: string;
  type: string;
  uri: string;
}

/** expo-asset in an Android release build. The content of each asset is its file name. */
export class Asset {
  readonly name: string;
  readonly type: string;
  readonly uri: string;
  localUri: string | null = null;

  constructor({ name, type, uri }: AssetDescriptor) {
    this.name = name;
    this.type = type;
    this.uri = uri;
  }

  /** `assetModule` is what Jest's asset transformer exports. */
  static fromModule(assetModule: { uri: string }) {
    const [name, type] = assetModule.uri.slice(assetModule.uri.lastIndexOf('/') + 1).split('.');
    const asset = new Asset({ name, type, uri: `assets_${name}` });
    // Images count as downloaded, with a drawable's name in place of a file URI.
    if (type === 'png') asset.localUri = asset.uri;
    return asset;
  }

  downloadAsync() {
    if (this.localUri === null) {
      const fileName = `${this.name}.${this.type}`;
      this.localUri = `file:///app/cache/${fileName}`;
      disk.files.set(this.localUri, Uint8Array.from(Buffer.from(fileName)));
    }
    return Promise.resolve(this);
  }
}
