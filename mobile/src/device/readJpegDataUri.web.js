/** Returns the JPEG blob at `localUri` as a data URI. */
export default async function readJpegDataUri(localUri) {
  const blob = await (await fetch(localUri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([blob], { type: 'image/jpeg' }));
  });
}
