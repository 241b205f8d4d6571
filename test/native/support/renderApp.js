import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../mobile/App';
import { makeRuntime } from './runtime';

configure({ asyncUtilTimeout: 60_000 });

/** Renders the whole app as if a link to `path` had opened it. Takes `makeRuntime`'s options, and gives the runtime. */
export default async function renderApp({ path = '', ...options } = {}) {
  await AsyncStorage.clear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`porchlight://${path}`);
  const runtime = makeRuntime(options);
  await render(<App runtime={runtime} />);
  return runtime;
}
