import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { KeyboardRoot } from './src/components/Keyboard';
import Toasts from './src/components/Toasts';
import { RuntimeContext } from './src/hooks/useRuntime';
import Navigation from './src/navigation/Navigation';
import Crashed from './src/screens/shell/Crashed';
import Theming from './src/theme/Theming';

export default function App({ runtime }) {
  useEffect(() => runtime.session.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <Theming>
          <SafeAreaProvider>
            <KeyboardRoot>
              <ErrorBoundary FallbackComponent={Crashed}>
                <Navigation />
              </ErrorBoundary>
              <Toasts />
            </KeyboardRoot>
          </SafeAreaProvider>
        </Theming>
      </Provider>
    </RuntimeContext>
  );
}
