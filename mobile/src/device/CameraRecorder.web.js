import { useEffect, useImperativeHandle, useRef } from 'react';
import { refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';

const FACING_MODES = { front: 'user', back: 'environment' };
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

// Async, so that a missing `mediaDevices` (on an insecure origin) rejects rather than throws.
const openCameraStream = async (facing) =>
  navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode: FACING_MODES[facing], width: 1280, height: 720 },
  });

/** Runs `recorder` until it is stopped or `maxSeconds` elapse, and returns the recording as an asset. */
async function recordAsset(recorder, maxSeconds) {
  const dataEvent = new Promise((resolve) => recorder.addEventListener('dataavailable', resolve));
  recorder.start();
  const timeout = setTimeout(() => recorder.stop(), maxSeconds * SECOND);
  const { data: blob } = await dataEvent;
  clearTimeout(timeout);
  refuseUnless(blob.size > 0, 'videoRecordingFailed');
  return { type: 'video', file: blob, fileName: 'Spark', fileSize: blob.size };
}

// expo-camera cannot record in browsers, so this uses MediaRecorder.
export default function CameraRecorder({ ref, facing, onStatusChange }) {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    let isCurrent = true;
    onStatusChange('starting');
    openCameraStream(facing).then(
      (stream) => {
        if (isCurrent) video.srcObject = stream;
        else stopTracks(stream);
      },
      (error) => isCurrent && onStatusChange(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      isCurrent = false;
      if (video.srcObject) stopTracks(video.srcObject);
    };
  }, [facing, onStatusChange]);

  useImperativeHandle(ref, () => ({
    record(maxSeconds) {
      recorderRef.current = new MediaRecorder(videoRef.current.srcObject);
      return recordAsset(recorderRef.current, maxSeconds);
    },
    stop: () => recorderRef.current.stop(),
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onStatusChange('ready')}
      style={{ ...FILL_STYLE, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}
