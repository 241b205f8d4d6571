import { useEffect, useState } from 'react';
import useRuntime from './useRuntime';

/**
 * Resolves the video `mediaId` to `{uri, startSeconds, hasFailed}`. The player calls `handleError(positionSeconds)`:
 * if the signed URL has expired, playback resumes from a new one; otherwise `hasFailed` is set until `retry()`.
 */
export default function useVideoSource(holder, mediaId) {
  const { pictures } = useRuntime();
  const [request, setRequest] = useState({ startSeconds: 0, failedSourceKey: null });
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    let source;
    pictures.openVideo({ holder, name: mediaId }).then(
      (opened) => {
        source = opened;
        if (!isCurrent) source.release();
        else if (source.sourceKey === request.failedSourceKey) setResult({ request, hasFailed: true });
        else setResult({ request, source });
      },
      () => isCurrent && setResult({ request, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
      source?.release();
    };
  }, [holder, mediaId, pictures, request]);

  const { source, hasFailed = false } = result?.request === request ? result : {};
  return {
    uri: source?.uri,
    startSeconds: request.startSeconds,
    hasFailed,
    handleError: (positionSeconds) =>
      setRequest({ startSeconds: positionSeconds, failedSourceKey: source.sourceKey }),
    retry: () => setRequest({ ...request, failedSourceKey: null }),
  };
}
