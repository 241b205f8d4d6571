const LINE_HEIGHT_PX = 16;
const WHEEL_ZOOM_PER_PX = 0.002;
// Browsers report a trackpad pinch as a wheel event with `ctrlKey` and a small delta.
const PINCH_ZOOM_PER_PX = 0.01;
const END_DELAY_MS = 150;

/**
 * Calls `onZoom(factor, x, y)` for each wheel event over `element`, with the pointer's position in it, and `onEnd`
 * when the events stop. Returns the unsubscribe function.
 */
export default function watchWheel(element, { onZoom, onEnd }) {
  let endTimer;

  function handleWheel(event) {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const deltaPx = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT_PX);
    const factor = Math.exp(-deltaPx * (event.ctrlKey ? PINCH_ZOOM_PER_PX : WHEEL_ZOOM_PER_PX));
    onZoom(factor, event.clientX - left, event.clientY - top);
    clearTimeout(endTimer);
    endTimer = setTimeout(onEnd, END_DELAY_MS);
  }

  element.addEventListener('wheel', handleWheel, { passive: false });
  return () => {
    clearTimeout(endTimer);
    element.removeEventListener('wheel', handleWheel);
  };
}
