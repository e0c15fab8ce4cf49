import { Buffer } from 'node:buffer';
import { basename, dirname } from 'node:path';

const FOLDER = null;

/** The phone's storage. Where Android and iOS differ, the fake follows the stricter one. */
export const disk = {
  /** A Buffer for each file's path, and null for each folder's. */
  entries: new Map(),
  /** Files that another fake holds. Each gives up its bytes when it is moved. */
  elsewhere: new Map(),
  /** Called before each write. Throw from it to make the write fail. */
  beforeWrite: null,
  reset() {
    disk.entries = new Map();
    disk.beforeWrite = null;
  },
  /** The paths of all files. */
  files: () => [...disk.entries].filter(([, bytes]) => bytes !== FOLDER).map(([path]) => path),
  put(path, content) {
    makeFolders(dirname(path));
    disk.entries.set(path, Buffer.from(content));
  },
  read: path => disk.entries.get(path) ?? fail('ENOENT', path),
};

function fail(code, path) {
  throw Object.assign(new Error(`${code}: ${path}`), { code });
}

function makeFolders(path) {
  for (let folder = path; folder !== '/'; folder = dirname(folder)) {
    disk.entries.set(folder, FOLDER);
  }
}

const need = path => disk.entries.has(path) || fail('ENOENT', path);

function write(path, ...parts) {
  disk.beforeWrite?.(path);
  disk.put(path, Buffer.concat(parts));
}

const fs = {
  dirs: { CacheDir: '/app/cache', DocumentDir: '/app/files' },
  exists: async path => disk.entries.has(path) || disk.elsewhere.has(path),
  mkdir: async path => (disk.entries.has(path) ? fail('EEXIST', path) : makeFolders(path)),
  async ls(path) {
    need(path);
    return [...disk.entries.keys()].filter(key => dirname(key) === path).map(key => basename(key));
  },
  stat: async path => ({ path, filename: basename(path), size: disk.read(path).length }),
  readFile: async (path, encoding) => disk.read(path).toString(encoding),
  writeFile: async (path, data, encoding) => write(path, Buffer.from(data, encoding)),
  appendFile: async (path, data, encoding) =>
    write(path, disk.entries.get(path) ?? Buffer.alloc(0), Buffer.from(data, encoding)),
  async slice(source, target, start, end) {
    need(dirname(target));
    if (start > disk.read(source).length) {
      fail('EUNSPECIFIED', source);
    }
    write(target, disk.read(source).subarray(start, end));
    return target;
  },
  async mv(source, target) {
    need(dirname(target));
    if (disk.entries.has(target)) {
      fail('EUNSPECIFIED', target);
    }
    disk.put(target, disk.elsewhere.get(source)?.() ?? disk.read(source));
    disk.entries.delete(source);
  },
  async unlink(path) {
    need(path);
    [...disk.entries.keys()]
      .filter(key => key === path || key.startsWith(`${path}/`))
      .forEach(key => disk.entries.delete(key));
  },
};

export default { fs };
