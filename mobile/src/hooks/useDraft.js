import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import openDrawer from '../store/drawer';
import { showError } from '../store/slices/toasts';
import { useUid } from './useSession';

/**
 * An object that is saved as it changes and outlasts a restart. `change` takes some fields, or a function of the
 * draft that gives them. `restored` says that it began from an earlier draft. Remount when `name` changes.
 */
export default function useDraft(name, blank) {
  const dispatch = useDispatch();
  const uid = useUid();
  const drawer = useMemo(() => openDrawer(uid, 'drafts'), [uid]);
  const [empty] = useState(blank);
  const [draft, setDraft] = useState(empty);
  const [restored, setRestored] = useState(false);
  const latest = useRef(empty);

  const report = useCallback((error) => dispatch(showError(error)), [dispatch]);
  const show = useCallback((value) => {
    latest.current = value;
    setDraft(value);
  }, []);

  useEffect(() => {
    drawer.read(name).then((saved) => {
      if (!saved || latest.current !== empty) return;
      show({ ...empty, ...saved });
      setRestored(true);
    }, report);
  }, [drawer, empty, name, report, show]);

  const change = useCallback(
    (fields) => {
      show({ ...latest.current, ...(typeof fields === 'function' ? fields(latest.current) : fields) });
      return drawer.keep(name, latest.current).catch(report);
    },
    [drawer, name, report, show],
  );

  const clear = useCallback(() => {
    show(empty);
    setRestored(false);
    return drawer.remove(name).catch(report);
  }, [drawer, empty, name, report, show]);

  return { draft, restored, change, clear };
}
