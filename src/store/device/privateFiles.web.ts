// The origin's private file system.

/** In every current browser, but not yet in TypeScript's DOM types. */
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const folders = new Map<string, Promise<FileSystemDirectoryHandle>>();

async function openFolder(name: string): Promise<FileSystemDirectoryHandle> {
  try {
    return await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle(name, { create: true });
  } catch (error) {
    folders.delete(name);
    throw error;
  }
}

export function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  const folder = folders.get(name) ?? openFolder(name);
  folders.set(name, folder);
  return folder;
}

export async function locate(path: string) {
  const [folder = '', name = ''] = path.split('/');
  return { folder: await folderNamed(folder), name };
}

export async function fileAt(path: string, options?: FileSystemGetFileOptions) {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name, options)) as MovableFile;
}

/** Its bytes stay on the disk until they are read. */
export const blobAt = async (path: string) => (await fileAt(path)).getFile();
