import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateKey } from '@porchlight/core/dateKeys';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import Screen from '../../components/Screen';
import Withheld from '../../components/Withheld';
import useAgenda from '../../hooks/useAgenda';
import { useCan } from '../../hooks/useFamily';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { getMonthKey } from '../../utils/calendar';
import AgendaList from './AgendaList';
import { ENTRY_COLORS } from './colors';
import EventFormSheet from './EventFormSheet';
import { formatFullDate } from './formatting';
import MonthCalendar from './MonthCalendar';
import TaskFormSheet from './TaskFormSheet';

const VIEWS = ['upcoming', 'mine', 'past'];

function AddMenu({ onSelect, ...sheetProps }) {
  const actions = [
    {
      icon: 'calendar',
      color: ENTRY_COLORS.event,
      title: t('event.new'),
      detail: t('event.newDetail'),
      onPress: () => onSelect('event'),
    },
    {
      icon: 'checkbox',
      color: ENTRY_COLORS.task,
      title: t('task.new'),
      detail: t('task.newDetail'),
      onPress: () => onSelect('task'),
    },
  ];
  return <MenuSheet title={t('agenda.add')} actions={actions} {...sheetProps} />;
}

export default function PlanScreen() {
  const now = useNow();
  const today = formatDateKey(now);
  const canCreate = useCan('createEvent');
  const [view, setView] = useState('upcoming');
  const [month, setMonth] = useState(getMonthKey(today));
  const [selectedDate, setSelectedDate] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const { entries, entriesByDate, feed } = useAgenda({ view, month, selectedDate, now });

  const closeSheet = () => setOpenSheet(null);

  function handleViewChange(nextView) {
    setView(nextView);
    setSelectedDate(null);
  }

  function handleMonthChange(nextMonth) {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  const addButton = canCreate && (
    <IconButton
      icon="add"
      size={36}
      fill="fill"
      color="onFill"
      label={t('agenda.add')}
      onPress={() => setOpenSheet('menu')}
    />
  );

  const calendar = (
    <>
      <MonthCalendar
        month={month}
        today={today}
        selectedDate={selectedDate}
        entriesByDate={entriesByDate}
        onMonthChange={handleMonthChange}
        onDateSelect={setSelectedDate}
      />
      <Withheld permission="createEvent" style={styles.notice} />
    </>
  );

  const emptyKey = selectedDate ? 'day' : view;
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t(`agenda.empty.${emptyKey}`)}
      text={t(`agenda.emptyText.${emptyKey}`, { day: selectedDate && formatFullDate(selectedDate) })}
      action={
        canCreate &&
        view !== 'past' && { title: t('agenda.emptyAction'), onPress: () => setOpenSheet('event') }
      }
    />
  );

  return (
    <Screen scroll={false} title={t('tab.Plan')} actions={addButton}>
      <ChipGroup
        label={t('agenda.views')}
        options={VIEWS.map((value) => ({ value, text: t(`agenda.view.${value}`) }))}
        value={view}
        onChange={handleViewChange}
        style={styles.views}
      />
      <AgendaList
        key={view}
        feed={feed}
        entries={entries}
        now={now}
        header={view === 'past' ? null : calendar}
        empty={emptyState}
      />
      <AddMenu visible={openSheet === 'menu'} onSelect={setOpenSheet} onClose={closeSheet} />
      {openSheet === 'event' && <EventFormSheet initialDate={selectedDate ?? today} onClose={closeSheet} />}
      {openSheet === 'task' && <TaskFormSheet initialValues={{ dueAt: selectedDate }} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: 16, paddingVertical: 4 },
  notice: { marginHorizontal: 16, marginTop: 12 },
});
