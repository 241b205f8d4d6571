import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { t } from '../../i18n';

/** The layout before and after a call: scrolling content, then buttons, then Close. */
export default function CallPrompt({ onClose, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <Button look="outline" title={t('common.close')} onPress={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', padding: 24, gap: 12 },
});
