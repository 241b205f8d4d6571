export async function readRecordingBase64(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const deleteRecording = (uri) => URL.revokeObjectURL(uri);
