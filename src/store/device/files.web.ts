import type { Files } from '../library/model/adapters';

/** In every current browser, but not yet in TypeScript's DOM types. */
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const folders = new Map<string, FileSystemDirectoryHandle>();

async function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  const folder =
    folders.get(name) ??
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true }));
  folders.set(name, folder);
  return folder;
}

async function locate(path: string) {
  const [folder = '', name = ''] = path.split('/');
  return { folder: await folderNamed(folder), name };
}

async function fileAt(path: string, options?: FileSystemGetFileOptions) {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name, options)) as MovableFile;
}

/** Kept in the origin's private file system. */
export const files: Files = {
  list: async folder => Array.fromAsync((await folderNamed(folder)).keys()),

  read: async path => new Uint8Array(await (await (await fileAt(path)).getFile()).arrayBuffer()),

  size: async path => (await (await fileAt(path)).getFile()).size,

  async write(path, bytes) {
    const stream = await (await fileAt(path, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },

  async move(from, to) {
    const { folder, name } = await locate(to);
    await (await fileAt(from)).move(folder, name);
  },

  async remove(path) {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') {
        throw error;
      }
    });
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async openUri(path) {
    const uri = URL.createObjectURL(await (await fileAt(path)).getFile());
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
