import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import openDrawer from '../store/drawer';
import { showError } from '../store/slices/toasts';
import { useUid } from './useSession';

// Maps `uid/name` to the `applyChange` of the hook that was mounted last for that draft.
const mountedEditors = new Map();

const mergeFields = (draft, fields) => ({
  ...draft,
  ...(typeof fields === 'function' ? fields(draft) : fields),
});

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
  const isUnmounted = useRef(false);
  const editorKey = `${uid}/${name}`;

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

  const applyChange = useCallback(
    (fields, saved) => {
      // `saved` stands in while this hook's own read is still pending.
      show(mergeFields(latest.current === empty ? { ...empty, ...saved } : latest.current, fields));
      return drawer.keep(name, latest.current).catch(report);
    },
    [drawer, empty, name, report, show],
  );

  useEffect(() => {
    isUnmounted.current = false;
    mountedEditors.set(editorKey, applyChange);
    return () => {
      isUnmounted.current = true;
      if (mountedEditors.get(editorKey) === applyChange) mountedEditors.delete(editorKey);
    };
  }, [applyChange, editorKey]);

  // A task such as video compression can finish after its screen has closed, when this hook's copy is stale.
  const change = useCallback(
    (fields) => {
      if (!isUnmounted.current) return applyChange(fields);
      function applyToSaved(saved) {
        if (mountedEditors.has(editorKey)) return mountedEditors.get(editorKey)(fields, saved);
        return drawer.keep(name, mergeFields({ ...empty, ...saved }, fields));
      }
      return drawer.read(name).then(applyToSaved).catch(report);
    },
    [applyChange, drawer, editorKey, empty, name, report],
  );

  const clear = useCallback(() => {
    show(empty);
    setRestored(false);
    return drawer.remove(name).catch(report);
  }, [drawer, empty, name, report, show]);

  return { draft, restored, change, clear };
}
