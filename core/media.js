export const MEDIA_MEGABYTES_MAX = 500;
export const MEDIA_BYTES_MAX = MEDIA_MEGABYTES_MAX * 1e6;
export const THUMB_BYTES_MAX = 1e6;
export const URLS_MAX = 500;

// Any other file is stored as plain bytes, so a browser downloads it and never runs it.
export const CONTENT_TYPES = {
  image: ['image/jpeg'],
  video: ['video/mp4', 'video/webm'],
  audio: ['audio/mp4', 'audio/webm'],
  file: ['application/octet-stream'],
};

// A media id ends with its type, so a list of ids is all that a post or message needs in order to draw itself.
export const mediaId = (id, type) => `${id}.${type}`;
export const mediaTypeOf = (id) => id.slice(id.lastIndexOf('.') + 1);

export const thumbOf = (id) => `${id}.thumb`;

/** Returns the media id for an object `name`, which is either that id or the name of its thumbnail. */
export const getMediaIdFromName = (name) => name.replace(/\.thumb$/, '');

export const isVideoId = (id) => mediaTypeOf(id) === 'video';
