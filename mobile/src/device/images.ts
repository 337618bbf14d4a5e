import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { ImageFiles } from './types';

function folderOf(userId: string): Directory {
  return new Directory(Paths.document, 'images', userId);
}

async function bundledUri(assetModule: number): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  // In an Android release the module's own Asset counts as downloaded, though it names a resource and not a file.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`The bundled image ${name} could not be opened`);
  return localUri;
}

/* eslint-disable @typescript-eslint/require-await -- the file calls are synchronous; async makes their errors rejections */
export const images: ImageFiles = {
  async keep(userId, name, bytes) {
    const folder = folderOf(userId);
    folder.create({ intermediates: true, idempotent: true });
    // Moved into place whole, so that a crash never leaves half an image under the real name.
    const draft = new File(folder, `${name}.part`);
    const file = new File(folder, name);
    draft.write(bytes);
    draft.moveSync(file, { overwrite: true });
    return file.uri;
  },
  async find(userId, name) {
    const file = new File(folderOf(userId), name);
    return file.exists ? file.uri : null;
  },
  bundledUri,
  async read(source) {
    return new File(typeof source === 'string' ? source : await bundledUri(source)).bytes();
  },
  async remove(userId, name) {
    const file = new File(folderOf(userId), name);
    if (file.exists) file.delete();
  },
  async clear(userId) {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};
