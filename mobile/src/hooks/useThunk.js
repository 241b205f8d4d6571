import { useDispatch } from 'react-redux';
import useTask from './useTask';

/** `useTask` for a thunk: `useThunk(removePost).run(post)`. */
export default function useThunk(makeThunk, options) {
  const dispatch = useDispatch();
  return useTask((...args) => dispatch(makeThunk(...args)), options);
}
