import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { selectCurrentCallId, useCallSelector } from '../../hooks/useCalls';
import { t } from '../../i18n';

const selectIsMinimized = ({ session, isScreenFocused }) => session?.status === 'active' && !isScreenFocused;

/** Shows on every other screen that the microphone is live, and links back to the call. */
export default function OngoingCallBanner() {
  const navigation = useNavigation();
  const callId = useCallSelector(selectCurrentCallId);
  const isMinimized = useCallSelector(selectIsMinimized);
  if (!isMinimized) return null;

  const action = {
    title: t('call.return'),
    label: t('call.returnLabel'),
    onPress: () => navigation.navigate('Call', { callId }, { pop: true }),
  };
  return <Banner tone="success" icon="call" text={t('call.banner')} action={action} />;
}
