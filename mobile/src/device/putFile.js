import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { queuedFiles } from './shelves';

/** Streams a queued file to a URL and gives the HTTP status. `onProgress` gets a fraction. */
export default async function putFile(name, url, { headers, signal, onProgress }) {
  const file = await queuedFiles.open(name);
  refuseUnless(file, 'fileGone');
  const report = ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes);
  try {
    return (await file.upload(url, { httpMethod: 'PUT', headers, signal, onProgress: report })).status;
  } catch (error) {
    throw new Refusal('uploadInterrupted', { cause: error.message });
  }
}
