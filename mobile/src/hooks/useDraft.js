import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import openDrawer from '../store/drawer';
import { showError } from '../store/slices/toasts';
import { useUid } from './useSession';

// One `{editorKey, show, applyChange, reset}` per mounted hook. The stack can hold the same screen twice.
const mountedEditors = new Set();
const listEditors = (editorKey) => [...mountedEditors].filter((editor) => editor.editorKey === editorKey);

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
      listEditors(editorKey).forEach((editor) => editor.show(latest.current));
      return drawer.keep(name, latest.current).catch(report);
    },
    [drawer, editorKey, empty, name, report, show],
  );

  const reset = useCallback(() => {
    show(empty);
    setRestored(false);
  }, [empty, show]);

  useEffect(() => {
    isUnmounted.current = false;
    const editor = { editorKey, show, applyChange, reset };
    mountedEditors.add(editor);
    return () => {
      isUnmounted.current = true;
      mountedEditors.delete(editor);
    };
  }, [applyChange, editorKey, reset, show]);

  // A task such as video compression can finish after its screen has closed, when this hook's copy is stale.
  const change = useCallback(
    (fields) => {
      if (!isUnmounted.current) return applyChange(fields);
      function applyToSaved(saved) {
        const [editor] = listEditors(editorKey);
        if (editor) return editor.applyChange(fields, saved);
        return drawer.keep(name, mergeFields({ ...empty, ...saved }, fields));
      }
      return drawer.read(name).then(applyToSaved).catch(report);
    },
    [applyChange, drawer, editorKey, empty, name, report],
  );

  const clear = useCallback(() => {
    listEditors(editorKey).forEach((editor) => editor.reset());
    return drawer.remove(name).catch(report);
  }, [drawer, editorKey, name, report]);

  return { draft, restored, change, clear };
}
