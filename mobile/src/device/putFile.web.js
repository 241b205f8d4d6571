import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { queuedFiles } from './shelves';

// XMLHttpRequest, since fetch reports no upload progress.
export default async function putFile(name, url, { headers, signal, onProgress }) {
  const blob = await queuedFiles.open(name);
  refuseUnless(blob, 'fileGone');
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([header, value]) => request.setRequestHeader(header, value));
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded / blob.size);
    request.onloadend = () =>
      request.status ? resolve(request.status) : reject(new Refusal('uploadInterrupted'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}
