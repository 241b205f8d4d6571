export const { MediaStream, RTCPeerConnection } = window;
export const { mediaDevices } = navigator;

export const releaseStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/** Plays `track` outside the React tree, so that it continues on other screens. Returns a function that stops it. */
export function playRemoteAudio(track) {
  const element = document.createElement('audio');
  element.autoplay = true;
  element.srcObject = new MediaStream([track]);
  document.body.append(element);
  return () => {
    element.srcObject = null;
    element.remove();
  };
}
