import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import Crashed from '../screens/shell/Crashed';
import { TABS } from './areas';
import FloatingTabs from './FloatingTabs';

const Tab = createBottomTabNavigator();

function TabLayout({ children }) {
  const isFocused = useIsFocused();
  // A browser keeps the other tabs in the page, where the Tab key would reach their hidden controls.
  return (
    <View inert={Platform.select({ web: !isFocused })} style={styles.tab}>
      <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
    </View>
  );
}

const renderTabLayout = ({ children }) => <TabLayout>{children}</TabLayout>;

export default function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <FloatingTabs {...props} />}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
