import { useNavigation } from '@react-navigation/native';
import { getRsvpAnswer, hasEventEnded, isCancelled } from '@porchlight/core/plan/events';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { ENTRY_COLORS, RSVP_COLORS } from './colors';
import EntryRow from './EntryRow';
import { formatEventTime } from './formatting';

function getStatusPill(event, memberId, now) {
  if (isCancelled(event)) return { text: t('event.cancelled'), color: 'negative' };
  if (hasEventEnded(event, now)) return null;
  const status = getRsvpAnswer(event, memberId) ?? 'unanswered';
  return { text: t(`rsvp.status.${status}`), color: RSVP_COLORS[status] };
}

export default function EventRow({ event, now }) {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <EntryRow
      color={ENTRY_COLORS.event}
      title={event.title}
      detail={[formatEventTime(event, now), event.place].filter(Boolean).join(' · ')}
      pill={getStatusPill(event, me.id, now)}
      isStruckOut={isCancelled(event)}
      parcelId={event.parcelId}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
