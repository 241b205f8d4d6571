import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useDeferredValue, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { MeContext, useOpenDirectory } from '../hooks/useFamily';
import useRuntime from '../hooks/useRuntime';
import { t } from '../i18n';
import Crashed from '../screens/shell/Crashed';
import OfflineBanner from '../screens/shell/OfflineBanner';
import Starting from '../screens/shell/Starting';
import { selectMe, selectStage } from '../store/slices/session';
import { useColors } from '../theme';
import { BANNERS, COMPANIONS, ROUTES, TABS } from './areas';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
const PATHS = { initialRouteName: 'Home', screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(ROUTES) } };
const TITLE = { formatter: () => t('app.name') };

const guarded = ({ children }) => (
  <ErrorBoundary FallbackComponent={Crashed}>
    <Suspense fallback={<Starting />}>{children}</Suspense>
  </ErrorBoundary>
);

// Whatever is below a banner measures its own insets, so only the topmost thing makes room for the status bar.
const underBanner = (below, Strip) => (
  <>
    <Strip />
    <SafeAreaProvider>{below}</SafeAreaProvider>
  </>
);

function Screens({ stage }) {
  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenLayout={guarded}
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      {stage === 'member' && <Stack.Screen name="Home" component={Tabs} />}
      {ROUTES.filter(({ stages = ['member'] }) => stages.includes(stage)).map(
        ({ name, screen, rises, persistsAcrossStages }) => (
          <Stack.Screen
            key={name}
            navigationKey={persistsAcrossStages ? undefined : stage}
            name={name}
            getComponent={screen}
            options={rises && { animation: 'slide_from_bottom' }}
          />
        ),
      )}
    </Stack.Navigator>
  );
}

// Companions draw nothing at first, so they mount after the first screen has been painted.
function Companions() {
  const isReady = useDeferredValue(true, false);
  return isReady && COMPANIONS.map((Companion, index) => <Companion key={index} />);
}

export default function Navigation() {
  const { settings } = useRuntime();
  const stage = useSelector(selectStage);
  const me = useSelector(selectMe);
  const { page, scheme } = useColors();
  useOpenDirectory(me?.familyId);

  const linking = useMemo(
    () => ({ prefixes: ['porchlight://', settings.webUrl], config: PATHS }),
    [settings],
  );
  const theme = useMemo(
    () => ({ ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: page } }),
    [page, scheme],
  );

  if (stage === 'starting') return underBanner(<Starting />, OfflineBanner);
  return (
    <MeContext value={me}>
      <NavigationContainer linking={linking} theme={theme} documentTitle={TITLE} fallback={<Starting />}>
        {[OfflineBanner, ...BANNERS].reduceRight(underBanner, <Screens stage={stage} />)}
        {me && <Companions />}
      </NavigationContainer>
    </MeContext>
  );
}
