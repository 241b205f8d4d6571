import { getChannelIdFromPath } from '@porchlight/core/chat';
import { URLS_MAX, mediaTypeOf, thumbOf } from '@porchlight/core/media';
import { refuseUnless } from '@porchlight/core/refusal';
import { MINUTE, SECOND } from '@porchlight/core/time';
import { clearShelf, queuedFiles, seenFiles, trimShelf } from '../device/shelves';
import { logFailure } from '../utils/log';
import { selectFamilyId } from './slices/session';
import { TREE_FILE_PREFIX } from './treeFiles';

const GATHER_FOR = 15;
const LINKS_MAX = 400;
const SHELF_BYTES_MAX = 300e6;
const TRIM_EVERY = 200;

// A chat picture's local file name contains its channel id, so that it can be purged without its message.
const CHAT_FILE_NAME_PATTERN = /^chat\.([^.]+)\.(.+)$/;

const isPictureFile = (fileName) => !fileName.startsWith(TREE_FILE_PREFIX);

function getLocalFileName({ holder, name }) {
  const channelId = getChannelIdFromPath(holder);
  return channelId ? `chat.${channelId}.${name}` : name;
}

/** Finds a stored file, `{holder, name}`: on this device if it is here, else through a signed URL. */
export default function createPictures({ mediaStore, store }) {
  const urls = new Map();
  let links = new Map();
  let batch = null;
  let downloads = 0;
  let pendingLookup = null;

  function joinBatch(file) {
    if (!batch || batch.files.length === URLS_MAX) {
      const files = [];
      const gathered = new Promise((resolve) => setTimeout(resolve, GATHER_FOR));
      const answer = gathered.then(() => {
        if (batch?.files === files) batch = null;
        urls.forEach(({ until }, key) => until < Date.now() && urls.delete(key));
        return mediaStore.urls(files, selectFamilyId(store.getState()));
      });
      batch = { files, answer };
    }
    const index = batch.files.push(file) - 1;
    return batch.answer.then((answer) => ({ url: answer.urls[index], seconds: answer.seconds }));
  }

  /** A signed URL. Requests made together travel as one, and a URL is reused until shortly before it expires. */
  function urlOf(file) {
    const key = `${file.name} ${file.saveAs}`;
    if (urls.get(key)?.until > Date.now()) return urls.get(key).url;
    const known = { until: Infinity };
    known.url = joinBatch(file)
      .finally(() => (known.until = 0))
      .then(({ url, seconds }) => {
        refuseUnless(url, 'notFound');
        known.until = Date.now() + seconds * SECOND - MINUTE;
        return url;
      });
    urls.set(key, known);
    return known.url;
  }

  async function fetchLink(file) {
    const fileName = getLocalFileName(file);
    const local = (await seenFiles.link(fileName)) ?? (await queuedFiles.link(file.name));
    if (local) return local;
    const linksAtStart = links;
    // Waiting for `prime` puts this file in the same URL request as the rest of its page.
    await pendingLookup;
    const url = await urlOf(file);
    await (url.startsWith('file:') ? seenFiles.copy(fileName, url) : seenFiles.download(fileName, url));
    // `wipe` replaces `links`, and must also remove a file that was downloading at the time.
    if (links !== linksAtStart) await seenFiles.remove(fileName);
    if (downloads++ % TRIM_EVERY === 0)
      trimShelf(seenFiles, SHELF_BYTES_MAX, isPictureFile).catch(logFailure('Trimming pictures'));
    return seenFiles.link(fileName);
  }

  function forget(name) {
    links.get(name)?.link?.release();
    links.delete(name);
  }

  return {
    urlOf,

    /** A picture's local address if it is at hand this instant. */
    peek: (name) => links.get(name)?.link?.uri,

    /** A local address for a picture, which is downloaded once and then kept. */
    async uriOf(file) {
      const known = links.get(file.name) ?? { pending: fetchLink(file) };
      links.delete(file.name);
      links.set(file.name, known);
      if (links.size > LINKS_MAX) forget(links.keys().next().value);
      try {
        known.link = await known.pending;
        refuseUnless(known.link, 'notFound');
        return known.link.uri;
      } catch (error) {
        links.delete(file.name);
        throw error;
      }
    },

    /** Requests the URLs of all uncached `files` in one batch. Each picture reports its own failure when shown. */
    async prime(files) {
      pendingLookup = Promise.allSettled(
        files.map(
          async (file) => links.get(file.name)?.link ?? (await seenFiles.open(getLocalFileName(file))),
        ),
      );
      const lookups = await pendingLookup;
      await Promise.allSettled(files.filter((_, index) => !lookups[index].value).map(urlOf));
    },

    /** Returns `{uri, sourceKey, release}` for a video: its queued file if it is unsent, else a signed URL. */
    async openVideo(file) {
      const link = await queuedFiles.link(file.name);
      if (link) return { ...link, sourceKey: file.name };
      const url = await urlOf(file);
      return { uri: url, sourceKey: url, release() {} };
    },

    /** Keeps a picture that this device has just sent, so that it is never downloaded. */
    async adopt({ id, holder }) {
      for (const name of mediaTypeOf(id) === 'image' ? [id, thumbOf(id)] : [thumbOf(id)]) {
        const link = await queuedFiles.link(name);
        if (link) await seenFiles.copy(getLocalFileName({ holder, name }), link.uri).finally(link.release);
        links.delete(name);
      }
    },

    /** Deletes the local pictures of each channel for which `shouldPurge(channelId)` returns true. */
    async purgeChannels(shouldPurge) {
      for (const { name: fileName } of await seenFiles.list()) {
        const [, channelId, name] = fileName.match(CHAT_FILE_NAME_PATTERN) ?? [];
        if (!channelId || !shouldPurge(channelId)) continue;
        forget(name);
        await seenFiles.remove(fileName);
      }
    },

    wipe() {
      [...links.keys()].forEach(forget);
      links = new Map();
      urls.clear();
      return clearShelf(seenFiles);
    },
  };
}
