import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { explain } from '../i18n';
import { showError, showToast } from '../store/slices/toasts';

/**
 * Wraps what a control does. `run` never rejects, and gives whether the work succeeded. A failure becomes a toast,
 * or with `inline` the `error` to show beside the control. `done` is a toast for success.
 */
export default function useTask(work, { inline = false, done } = {}) {
  const dispatch = useDispatch();
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState({ busy: false, error: null });
      if (done) dispatch(showToast(done));
      return true;
    } catch (error) {
      setState({ busy: false, error: inline ? explain(error) : null });
      if (!inline) dispatch(showError(error));
      return false;
    }
  }

  return { ...state, run };
}
