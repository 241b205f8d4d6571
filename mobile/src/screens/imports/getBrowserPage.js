/** On a phone, every browser-only route shows the screen that opens it in the browser. */
export default function getBrowserPage() {
  return require('./OpenInBrowser').default;
}
