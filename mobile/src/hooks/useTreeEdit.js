import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { saveTreeEdit } from '../store/tree';
import { newId } from '../utils/ids';
import { useUid } from './useSession';

/**
 * Returns `saveEdit(actionName, input, description)`. Retrying a failed request reuses its `editId`, so a lost
 * response never adds a person twice.
 */
export default function useTreeEdit() {
  const dispatch = useDispatch();
  const uid = useUid();
  const pendingEditRef = useRef(null);

  return async function saveEdit(actionName, input, description) {
    const requestKey = JSON.stringify([actionName, input]);
    if (pendingEditRef.current?.requestKey !== requestKey)
      pendingEditRef.current = { requestKey, editId: newId(uid) };
    const { editId } = pendingEditRef.current;
    const result = await dispatch(saveTreeEdit(actionName, { ...input, editId }, description));
    pendingEditRef.current = null;
    return result;
  };
}
