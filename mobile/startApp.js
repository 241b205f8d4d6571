import { registerRootComponent } from 'expo';
import App from './App';
import { keepForOffline } from './src/device/offlineStart';
import createRuntime from './src/store';

/** Starts the app with the services that an entry hands in; see src/services/index.js. */
export default function startApp(services) {
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
  keepForOffline();
}
