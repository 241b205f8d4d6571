import { MINUTE } from '@porchlight/core/time';

/** Starts a browser download. A cross-origin `url` must be served with `Content-Disposition: attachment`. */
export async function saveRemoteFile({ url, fileName }) {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = fileName;
  anchor.rel = 'noreferrer';
  anchor.click();
}

export async function openTextFile({ text, fileName, mimeType }) {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  await saveRemoteFile({ url, fileName });
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
}

export const openRemoteFile = saveRemoteFile;
export const saveToPhotoLibrary = saveRemoteFile;
