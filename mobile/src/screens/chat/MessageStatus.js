import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../components/Icon';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { selectParcel } from '../../store/slices/outbox';
import { clockTime } from '../../utils/dates';

function PendingStatus({ parcelId, color }) {
  const isRefused = useSelector((state) => Boolean(selectParcel(state, parcelId)?.refusal));
  if (isRefused) return <Icon name="alert-circle" size={14} color={color} />;
  return (
    <>
      <Txt size={11} color={color}>
        {t('unsent.sending')}
      </Txt>
      <Icon name="time-outline" size={14} color={color} />
    </>
  );
}

function DeliveredStatus({ message, isOwn, isRead, color }) {
  return (
    <>
      <Txt size={11} color={color}>
        {[message.editedAt && t('chat.edited'), clockTime(message.sentAt)].filter(Boolean).join(' · ')}
      </Txt>
      {isOwn && (
        <View accessible role="img" aria-label={isRead ? t('chat.status.read') : t('chat.status.sent')}>
          <Icon name={isRead ? 'checkmark-done' : 'checkmark'} size={14} color={color} />
        </View>
      )}
    </>
  );
}

/** The time of a message and, for the member's own, whether it is sending, sent or read by everyone. */
export default function MessageStatus({ message, color, style, ...status }) {
  return (
    <Across gap={3} style={[styles.status, style]}>
      {message.parcelId ? (
        <PendingStatus parcelId={message.parcelId} color={color} />
      ) : (
        <DeliveredStatus message={message} color={color} {...status} />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  status: { marginLeft: 'auto' },
});
