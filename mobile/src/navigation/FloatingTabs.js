import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Tap from '../components/Tap';
import Txt from '../components/Txt';
import { t } from '../i18n';
import { shadows, themed, tint, useColors } from '../theme';
import { TABS } from './areas';

const useNativeDriver = Platform.OS !== 'web';
const useNoBadge = () => 0;

function TabButton({ tab: { name, icon, useBadge = useNoBadge }, selected, onPress }) {
  const styles = useStyles();
  const [scale] = useState(() => new Animated.Value(1));
  const count = useBadge();
  const title = t(`tab.${name}`);
  return (
    <Tap
      role="tab"
      label={count ? t('tab.withNew', { title, count }) : title}
      selected={selected}
      onPress={onPress}
      onPressIn={() => Animated.timing(scale, { toValue: 0.82, duration: 80, useNativeDriver }).start()}
      onPressOut={() => Animated.spring(scale, { toValue: 1, useNativeDriver }).start()}
      style={styles.tab}
    >
      <Animated.View style={[styles.face, selected && styles.selected, { transform: [{ scale }] }]}>
        <View style={[styles.dot, selected && styles.lit]} />
        <Icon
          name={selected ? icon : `${icon}-outline`}
          size={24}
          color={selected ? 'violet' : 'supporting'}
        />
        <Txt
          size={10}
          weight="700"
          color={selected ? 'heading' : 'supporting'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Txt>
        <Badge count={count} style={styles.badge} />
      </Animated.View>
    </Tap>
  );
}

export default function FloatingTabs({ state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 16) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View style={styles.bar}>
        <BlurView intensity={60} tint={useColors().scheme} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              tab={TABS[index]}
              selected={index === state.index}
              onPress={() => open(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: tint(colors.fill, 0.3),
    overflow: 'hidden',
    boxShadow: shadows.middle,
  },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: 10,
    paddingVertical: 6,
    gap: 2,
    backgroundColor: tint(colors.well, 0.97),
  },
  tab: { flex: 1 },
  face: { alignItems: 'center', paddingTop: 3, paddingBottom: 5, borderRadius: 14 },
  selected: { backgroundColor: tint(colors.fill, 0.16) },
  dot: { width: 4, height: 4, borderRadius: 2, marginBottom: 1 },
  lit: { backgroundColor: colors.violet },
  badge: { position: 'absolute', top: 2, left: '56%' },
}));
