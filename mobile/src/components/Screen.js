import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, useColors } from '../theme';
import Header from './Header';
import { AboveKeyboard, FormScroll } from './Keyboard';

/** How far content must stay from the bottom edge: clear of the tab bar on a tab, else of the home bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

/**
 * A page with a header and a centred column. By default it scrolls and spaces its children; with `scroll={false}`
 * they fill it, as a list does, and with `wide` they fill the whole window. A `footer` stays above the keyboard.
 * `header` replaces the standard one, and `floating` is drawn over the column.
 */
export default function Screen({
  title,
  actions,
  header,
  footer,
  floating,
  scroll = true,
  wide,
  glow,
  children,
}) {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  const onTab = use(BottomTabBarHeightContext) !== undefined;
  const clearance = useBottomClearance();
  const column = !wide && styles.column;

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingLeft: left, paddingRight: right }]}>
      {glow && (
        <LinearGradient
          colors={[colors.page, colors.midpoint, colors.page]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {header === undefined ? <Header title={title} actions={actions} back={!onTab} /> : header}
      <AboveKeyboard
        // A banner moves the screen down, so the position within the parent is not the position in the window.
        automaticOffset
        behavior="padding"
        enabled={!scroll || Boolean(footer)}
        keyboardVerticalOffset={footer ? -clearance : 0}
        style={styles.fill}
      >
        {scroll ? (
          <FormScroll
            enabled={!footer}
            bottomOffset={24}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column, { paddingBottom: 24 + (footer ? 0 : clearance) }]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && <View style={[styles.column, { paddingBottom: clearance }]}>{footer}</View>}
      </AboveKeyboard>
      {floating && <View style={[styles.column, styles.floating, { bottom: clearance }]}>{floating}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  content: { flexGrow: 1, padding: 16, gap: 16 },
  floating: { position: 'absolute', padding: 16, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
