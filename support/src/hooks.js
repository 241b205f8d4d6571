import { createContext, use, useEffect, useState } from 'react';
import { getErrorMessage } from './strings.js';

export const ApiContext = createContext(null);

export const useApi = () => use(ApiContext);

/** Returns the signed-in uid, null when signed out, or undefined while the session loads. */
export function useUid() {
  const api = useApi();
  const [uid, setUid] = useState();
  useEffect(() => api.subscribeToUid(setUid), [api]);
  return uid;
}

/** Returns `{data, error}` for a catalogue entry. `data` is undefined until the first snapshot. */
export function useSubscription(entry) {
  const api = useApi();
  const entryJson = JSON.stringify(entry);
  const [result, setResult] = useState({});
  useEffect(() => {
    const handleData = (data) => setResult({ entryJson, data });
    const handleError = (error) => setResult({ entryJson, error: getErrorMessage(error) });
    return api.subscribe(JSON.parse(entryJson), handleData, handleError);
  }, [api, entryJson]);
  return result.entryJson === entryJson ? result : {};
}

/** Tracks one request at a time. `run(request)` stores a failure in `error` instead of throwing. */
export function useRequest() {
  const [state, setState] = useState({ isPending: false, error: null });
  async function run(request) {
    setState({ isPending: true, error: null });
    try {
      await request();
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error: getErrorMessage(error) });
    }
  }
  return { ...state, run };
}
