import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { COLUMN, themed, tint, useColors } from '../theme';
import IconButton from './IconButton';
import { AboveKeyboard } from './Keyboard';
import { Across } from './Layout';
import ScreenModal from './ScreenModal';
import Txt from './Txt';

/** A panel over the foot of the screen. With `scroll={false}` it is tall, and a list fills it. A `footer` stays in view. */
export default function Sheet({
  visible = true,
  title,
  onClose,
  onDismiss,
  scroll = true,
  footer,
  children,
}) {
  const styles = useStyles();
  const { fill } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScreenModal
      transparent
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <AboveKeyboard
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, { paddingTop: top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, !scroll && styles.tall, { paddingBottom: bottom }]}
        >
          <LinearGradient colors={[tint(fill, 0.12), tint(fill, 0)]} style={styles.wash} />
          <View style={styles.handle} />
          <Across style={styles.top}>
            <Txt kind="heading" role="heading" style={styles.fill}>
              {title}
            </Txt>
            <IconButton icon="close" size={32} label={t('common.close')} onPress={onClose} />
          </Across>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </AboveKeyboard>
    </ScreenModal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: COLUMN,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  tall: { height: '78%' },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 80 },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: 10,
    alignSelf: 'center',
    backgroundColor: colors.outline,
  },
  top: { paddingLeft: 24, paddingRight: 14, paddingVertical: 4 },
  fill: { flex: 1 },
  content: { padding: 24, paddingTop: 8, gap: 16 },
  footer: { paddingHorizontal: 24, paddingVertical: 12, gap: 8 },
}));
