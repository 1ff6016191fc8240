import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { FileStore } from '../fileStore';

const DIRECTORY_PATH = `${DocumentDirectoryPath}/images`;

function getPath(fileName: string): string {
  if (fileName.includes('/') || ['', '.', '..'].includes(fileName)) {
    throw new Error(`fileName must name a file inside the store; received "${fileName}".`);
  }
  return `${DIRECTORY_PATH}/${fileName}`;
}

/** react-native-fs strips the scheme but does not percent-decode the rest. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function ensureDirectory(): Promise<void> {
  return mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}

/** The error code for a missing file differs by method and platform, so existence is checked. */
async function rethrowIfFileExists(path: string, error: unknown): Promise<null> {
  if (await exists(path)) {
    throw error;
  }
  return null;
}

async function deletePath(path: string): Promise<void> {
  await unlink(path).catch(error => rethrowIfFileExists(path, error));
}

async function getPathSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

export const nativeFileStore: FileStore = {
  getUri: fileName => `file://${encodeURI(DIRECTORY_PATH)}/${encodeURIComponent(fileName)}`,

  async listFileNames() {
    await ensureDirectory();
    return readdir(DIRECTORY_PATH);
  },

  async getSize(fileName) {
    const path = getPath(fileName);
    return getPathSize(path).catch(error => rethrowIfFileExists(path, error));
  },

  getHash: async fileName => hash(getPath(fileName), 'sha256'),

  readFile: async fileName => readFile(getPath(fileName), 'base64'),

  async writeFile(fileName, base64) {
    await ensureDirectory();
    await writeFile(getPath(fileName), base64, 'base64');
  },

  async appendFile(fileName, base64) {
    await ensureDirectory();
    await appendFile(getPath(fileName), base64, 'base64');
  },

  async renameFile(sourceName, targetName) {
    const sourcePath = getPath(sourceName);
    const targetPath = getPath(targetName);
    // iOS refuses to overwrite. The target is kept when there is no source to replace it with.
    if (Platform.OS === 'ios' && (await exists(sourcePath))) {
      await deletePath(targetPath);
    }
    await moveFile(sourcePath, targetPath);
  },

  deleteFile: async fileName => deletePath(getPath(fileName)),

  getTemporaryFileSize: async uri => getPathSize(convertUriToPath(uri)),

  async readTemporaryFile(uri, maxBytes) {
    const path = convertUriToPath(uri);
    // Android allocates the whole length and rejects at end of file; iOS reads all for length 0.
    const length = Math.min(maxBytes, await getPathSize(path));
    return length === 0 ? '' : read(path, length, 0, 'base64');
  },

  deleteTemporaryFile: async uri => deletePath(convertUriToPath(uri)),
};
