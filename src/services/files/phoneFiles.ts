import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import type {Files} from './Files';
import {shareFile} from './shareFile';
import {utf8Base64} from './utf8Base64';

// Android can share only what is in the cache.
const FOLDER = `${Dirs.CacheDir}/transfers`;
const PICKED_NAME = 'picked';

async function pathInFolder(name: string) {
  if (!(await FileSystem.exists(FOLDER))) {
    await FileSystem.mkdir(FOLDER);
  }
  return `${FOLDER}/${name}`;
}

async function copyIntoFolder(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: PICKED_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  // The picker makes a folder with a random name, which `clear` would not find.
  const path = await pathInFolder(PICKED_NAME);
  await FileSystem.mv(
    decodeURIComponent(copy.localUri.replace('file://', '')),
    path,
  );
  return path;
}

function nothingIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const phoneFiles: Files = {
  async share({name, mimeType, text}) {
    const path = await pathInFolder(name);
    // Sent as bytes, since a string can lose its BOM on the way to native code.
    await FileSystem.writeFile(path, utf8Base64(text), 'base64');
    return shareFile(`file://${path}`, mimeType);
  },

  async pick() {
    // Every type is offered, since Android's providers mislabel JSON.
    const [picked] = await pick().catch(nothingIfCancelled);
    if (!picked) {
      return null;
    }
    // Copied only when needed, so that a file refused for its size never is.
    let copy: Promise<string> | undefined;
    const localPath = () => (copy ??= copyIntoFolder(picked.uri));
    return {
      bytes: picked.size ?? (await FileSystem.stat(await localPath())).size,
      readText: async () => FileSystem.readFile(await localPath()),
    };
  },

  async clear() {
    if (await FileSystem.exists(FOLDER)) {
      await FileSystem.unlink(FOLDER);
    }
  },
};
