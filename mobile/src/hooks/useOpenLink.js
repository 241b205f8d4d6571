import { useLinkTo } from '@react-navigation/native';
import useTask from './useTask';

/** Returns a function that opens an app path such as '/post/ID', and shows an error if no route matches it. */
export default function useOpenLink() {
  return useTask(useLinkTo()).run;
}
