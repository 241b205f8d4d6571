import { StyleSheet } from 'react-native';
import { getEventDates, getRsvpAnswer, hasEventEnded, isCancelled } from '@porchlight/core/plan/events';
import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import FrostedCard from '../../components/FrostedCard';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import LinkedText from '../../components/LinkedText';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SendState from '../../components/SendState';
import Txt from '../../components/Txt';
import useExportEvent from '../../hooks/useExportEvent';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import useNow from '../../hooks/useNow';
import { usePlanEvent } from '../../hooks/usePlan';
import { t } from '../../i18n';
import { ENTRY_COLORS } from './colors';
import EventMenu from './EventMenu';
import EventTasks from './EventTasks';
import { formatEventTime, formatFullDate } from './formatting';
import InviteeList from './InviteeList';
import RsvpPicker from './RsvpPicker';
import SummaryCard from './SummaryCard';

function EventSchedule({ event, now }) {
  const { startDate, endDate } = getEventDates(event);
  return (
    <Down center gap={2}>
      {startDate === endDate && (
        <Txt kind="row" center>
          {formatFullDate(startDate)}
        </Txt>
      )}
      <Txt kind="row" color="violet" center>
        {formatEventTime(event, now)}
      </Txt>
      {!event.allDay && <Txt kind="caption">{t('event.timeZone')}</Txt>}
    </Down>
  );
}

function DetailRow({ icon, color, text }) {
  if (!text) return null;
  return (
    <Across gap={12} style={styles.detailRow}>
      <IconTile icon={icon} color={color} />
      <LinkedText selectable text={text} style={styles.detailText} />
    </Across>
  );
}

function EventDetails({ event, now }) {
  const me = useMe();
  const creator = useMember(event.creatorId);
  const calendarExport = useExportEvent();
  const hasEnded = hasEventEnded(event, now);
  const isOpen = !hasEnded && !isCancelled(event);
  const hasReminder = isOpen && Boolean(event.remindAt) && getRsvpAnswer(event, me.id) !== 'no';
  const reminderText = event.allDay ? t('event.reminderAllDay') : t('event.reminderTimed');
  return (
    <>
      {isCancelled(event) && <Notice tone="warning" text={t('event.cancelledText')} />}
      {hasEnded && !isCancelled(event) && <Notice tone="info" text={t('event.endedText')} />}
      <SummaryCard icon="calendar" color={ENTRY_COLORS.event} title={event.title}>
        <EventSchedule event={event} now={now} />
        {isOpen && <RsvpPicker event={event} />}
      </SummaryCard>
      <SendState parcelId={event.parcelId} />
      <FrostedCard>
        <Down>
          <DetailRow icon="location" color="pink" text={event.place} />
          <DetailRow icon="document-text" color="link" text={event.notes} />
          <DetailRow icon="person" color="violet" text={t('event.host', { name: nameOf(creator) })} />
          {hasReminder && <DetailRow icon="notifications" color="amber" text={reminderText} />}
        </Down>
      </FrostedCard>
      {isOpen && (
        <Button
          look="outline"
          icon="calendar-outline"
          title={t('event.addToCalendar')}
          busy={calendarExport.busy}
          onPress={() => calendarExport.run(event)}
        />
      )}
      <InviteeList event={event} />
      <EventTasks eventId={event.id} isEventOpen={isOpen} now={now} />
    </>
  );
}

export default function EventScreen({ route }) {
  const { eventId } = route.params;
  const now = useNow();
  const feed = usePlanEvent(eventId);
  const event = feed.doc;
  useMarkAlertsRead(`/event/${eventId}`);
  return (
    <Screen title={t('event.title')} actions={event && <EventMenu event={event} now={now} />}>
      {event ? <EventDetails key={eventId} event={event} now={now} /> : <FeedState feed={feed} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  detailRow: { alignItems: 'flex-start' },
  detailText: { flex: 1, alignSelf: 'center' },
});
