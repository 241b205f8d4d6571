import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from 'react-error-boundary';
import Crashed from '../screens/shell/Crashed';
import { TABS } from './areas';
import FloatingTabs from './FloatingTabs';

const Tab = createBottomTabNavigator();

const guarded = ({ children }) => <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;

export default function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <FloatingTabs {...props} />}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
