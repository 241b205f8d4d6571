/** iOS and Android report no wheel events to views. Returns the unsubscribe function, as the web version does. */
export default function watchWheel() {
  return () => {};
}
