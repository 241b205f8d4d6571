import { createElement } from 'react';

/**
 * The full-screen viewer for photos and videos.
 * - `items`: `[{id, holder, caption}]`, where `id` is a media id. `start` is the initial index.
 * - `getCaption(item)`: optional; replaces `item.caption`.
 * - `renderActions(item)`: optional buttons for the top bar.
 * - `onEndReached` and `totalCount`: optional, for `items` that are loaded in pages.
 */
export default function Lightbox(props) {
  // Required on first render, so that the gesture, animation and video libraries are not evaluated at startup.
  return createElement(require('./viewer/LightboxModal').default, props);
}
