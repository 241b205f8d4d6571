import { useNavigation } from '@react-navigation/native';
import { t } from '../i18n';
import Button from './Button';
import Notice from './Notice';

/**
 * Shows `text`, which explains a tier limit, with a button that opens the paywall. Inside a `Sheet`, pass its close
 * handler as `onNavigate`, because an open modal would cover the paywall.
 */
export default function UpgradeNotice({ text, onNavigate, style }) {
  const navigation = useNavigation();

  function openPaywall() {
    onNavigate?.();
    navigation.navigate('Paywall');
  }

  return (
    <Notice tone="warning" icon="diamond" text={text} style={style}>
      <Button small title={t('common.upgrade')} onPress={openPaywall} />
    </Notice>
  );
}
