import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundTask } from './src/device/location';
import { keepForOffline } from './src/device/offlineStart';
import createRuntime from './src/store';

/** Starts the app with the services that an entry hands in; see src/services/index.js. */
export default function startApp(services) {
  const runtime = createRuntime(services);
  // A background launch mounts no component, so the task is defined while the entry module is evaluated.
  defineBackgroundTask(runtime.locationTracker.handleBackgroundFix);
  registerRootComponent(() => <App runtime={runtime} />);
  keepForOffline();
}
