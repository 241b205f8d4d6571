import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches the memoized `thunk` on mount and when it changes. Returns `{status, data, retry}`, which `FeedState`
 * accepts. While `status` is loading, `data` is the previous result.
 */
export default function useThunkResult(thunk) {
  const dispatch = useDispatch();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const saveResult = (fields) => isCurrent && setResult({ thunk, attempt, ...fields });
    dispatch(thunk).then(
      (data) => saveResult({ status: 'live', data }),
      (error) => saveResult({ status: 'failed', error, reason: error.reason, values: error.values }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, dispatch, thunk]);

  const isSettled = result.thunk === thunk && result.attempt === attempt;
  return { ...result, status: isSettled ? result.status : 'loading', retry: () => setAttempt(attempt + 1) };
}
