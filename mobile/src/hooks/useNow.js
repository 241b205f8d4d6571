import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@porchlight/core/time';

/** The time, renewed at each whole `step` and when the app returns to the front. */
export default function useNow(step = MINUTE) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setTimeout(renew, step - (Date.now() % step));
    const returning = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      returning.remove();
    };
  }, [now, step]);
  return now;
}
