import { getDocumentAsync } from 'expo-document-picker';

// For pages that run only in a browser.

/** Opens the file picker. Resolves to the chosen `File`, or to null if it is cancelled. */
export async function pickBrowserFile() {
  // No type filter: iOS Safari disables files whose extension it does not know, such as .ged.
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  URL.revokeObjectURL(asset.uri);
  return asset.file;
}

/** Calls `onDrop(file)` for a file dropped on the page, and `onHover(isHovering)`. Returns the unsubscribe function. */
export function watchFileDrop({ onDrop, onHover }) {
  const controller = new AbortController();

  function addListener(type, handler) {
    const handleEvent = (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      handler(event.dataTransfer.files[0]);
    };
    window.addEventListener(type, handleEvent, { signal: controller.signal });
  }

  addListener('dragover', () => onHover(true));
  addListener('dragleave', () => onHover(false));
  addListener('drop', (file) => {
    onHover(false);
    if (file) onDrop(file);
  });
  return () => controller.abort();
}
