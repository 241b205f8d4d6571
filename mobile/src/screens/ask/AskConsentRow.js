import { useNavigation } from '@react-navigation/native';
import SwitchRow from '../../components/SwitchRow';
import useAskConsent from '../../hooks/useAskConsent';
import { t } from '../../i18n';

/** Turning the switch off withdraws consent. Turning it on opens Ask, which shows the full disclosure first. */
export default function AskConsentRow() {
  const navigation = useNavigation();
  const { hasConsented, isLoaded, saveTask } = useAskConsent();
  return (
    <SwitchRow
      icon="chatbubble-ellipses"
      title={t('ask.open')}
      detail={t('ask.privacyText')}
      checked={hasConsented}
      disabled={!isLoaded || saveTask.busy}
      onChange={(isChecked) => (isChecked ? navigation.navigate('Ask') : saveTask.run(false))}
    />
  );
}
