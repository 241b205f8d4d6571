import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import OpenSettingsButton from '../../components/OpenSettingsButton';
import { useOpenCall } from '../../hooks/useCalls';
import { explain, t } from '../../i18n';
import CallPrompt from './CallPrompt';
import { getUpgradeText } from './callDisplay';

const NORMAL_END = { reason: 'callEnded' };
const FAILURE_VIEW = { icon: 'alert-circle', color: 'negative', titleKey: 'call.end.failed', canRetry: true };
const MICROPHONE_VIEW = { icon: 'mic-off', color: 'amber', titleKey: 'call.end.microphone', canRetry: true };

const VIEWS_BY_REASON = {
  callEnded: { icon: 'call', titleKey: 'call.end.ended' },
  callMoved: { icon: 'phone-portrait', titleKey: 'call.end.moved' },
  callNoAnswer: { icon: 'time', color: 'amber', titleKey: 'call.end.noAnswer', canRedial: true },
  callDeclined: { icon: 'call', color: 'amber', titleKey: 'call.end.declined', canRedial: true },
  callFull: { icon: 'people', titleKey: 'call.end.full', canRetry: true },
  callDisconnected: {
    icon: 'cloud-offline',
    color: 'amber',
    titleKey: 'call.end.disconnected',
    canRetry: true,
  },
  callMicrophoneDenied: MICROPHONE_VIEW,
  callMicrophoneMissing: MICROPHONE_VIEW,
  withheld: { icon: 'lock-closed', titleKey: 'call.end.ended' },
};

/** Explains why the session ended or could not start, and offers the next step. */
export default function CallEnded({ session, onClose }) {
  const navigation = useNavigation();
  const openCall = useOpenCall();
  const cause = session.endCause ?? NORMAL_END;
  const { icon, color, titleKey, canRetry, canRedial } = VIEWS_BY_REASON[cause.reason] ?? FAILURE_VIEW;
  const upgradeText = cause.reason === 'callFull' ? getUpgradeText(cause.values.limit) : null;
  const canOpenSettings = cause.reason === 'callMicrophoneDenied' && Platform.OS !== 'web';

  return (
    <CallPrompt onClose={onClose}>
      <EmptyState icon={icon} color={color} title={t(titleKey)} text={upgradeText ?? explain(cause)} />
      {Boolean(upgradeText) && (
        <Button icon="sparkles" title={t('common.upgrade')} onPress={() => navigation.navigate('Paywall')} />
      )}
      {canOpenSettings && <OpenSettingsButton />}
      {(canRetry || canRedial) && (
        <Button
          look={upgradeText || canOpenSettings ? 'outline' : 'main'}
          title={canRedial ? t('call.again') : t('common.tryAgain')}
          onPress={() => openCall(session.request)}
        />
      )}
    </CallPrompt>
  );
}
