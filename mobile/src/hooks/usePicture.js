import { useEffect, useState } from 'react';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';

const TRIES = 4;

/** `{uri, failed}` for a stored picture. A failure is tried again a few times, and when the connection returns. */
export function usePicture(holder, name) {
  const { pictures } = useRuntime();
  const online = useOnline();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!name) return undefined;
    let wanted = true;
    let timer;
    const load = (tries) =>
      pictures.uriOf({ holder, name }).then(
        (uri) => wanted && setResult({ name, uri }),
        () => {
          if (!wanted) return;
          setResult({ name, failed: true });
          if (online && tries < TRIES) timer = setTimeout(() => load(tries + 1), 1000 * 2 ** tries);
        },
      );
    load(1);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [holder, name, online, pictures]);

  return name && result.name === name ? result : { uri: pictures.peek(name) };
}

/** Asks for the URLs of a list's pictures together. `files` is a memoised array of `{holder, name}`. */
export function usePrimedPictures(files) {
  const { pictures } = useRuntime();
  const online = useOnline();
  useEffect(() => {
    if (online) pictures.prime(files);
  }, [files, online, pictures]);
}
