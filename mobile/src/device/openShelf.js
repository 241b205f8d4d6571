import { Directory, File, Paths } from 'expo-file-system';

// AVPlayer on iOS detects the format of a local file only from its extension.
const convertToFileName = (name) => name.replace(/\.video$/, '.video.mp4');
const convertFromFileName = (fileName) => fileName.replace(/\.video\.mp4$/, '.video');

/** A named folder of files. A `durable` one is never cleared by the system. */
export default function openShelf(shelfName, { durable }) {
  function folder() {
    const directory = new Directory(durable ? Paths.document : Paths.cache, shelfName);
    directory.create({ idempotent: true });
    return directory;
  }
  const fileFor = (name) => new File(folder(), convertToFileName(name));

  // Written under another name first, so that a killed app leaves no half file.
  async function add(name, write) {
    const partial = fileFor(`${name}.part`);
    await write(partial);
    await partial.move(fileFor(name), { overwrite: true });
    return fileFor(name).size;
  }

  const open = async (name) => (fileFor(name).exists ? fileFor(name) : null);

  return {
    /** Each of these three gives the stored size. */
    copy: (name, uri) => add(name, (file) => new File(uri).copy(file, { overwrite: true })),
    download: (name, url) => add(name, (file) => File.downloadFileAsync(url, file, { idempotent: true })),
    write: (name, content) => add(name, (file) => file.write(content)),

    /** The file as a Blob, or null. */
    open,
    /** `{uri, release}` for showing the file, or null. */
    async link(name) {
      const file = await open(name);
      return file && { uri: file.uri, release() {} };
    },
    remove: async (name) => (await open(name))?.delete(),
    list: async () =>
      folder()
        .list()
        .map((file) => ({
          name: convertFromFileName(file.name),
          bytes: file.size,
          savedAt: file.lastModified,
        })),
  };
}
