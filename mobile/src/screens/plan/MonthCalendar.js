import { intlFormat } from 'date-fns/intlFormat';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import { getWeekStart } from '../../device/weekStart';
import { t } from '../../i18n';
import { themed } from '../../theme';
import { addMonthsToKey, getMonthKey, listMonthWeeks } from '../../utils/calendar';
import CalendarDay from './CalendarDay';

/** A month grid. `onDateSelect` receives the pressed date key, or null when the selection is cleared. */
export default function MonthCalendar({
  month,
  today,
  selectedDate,
  entriesByDate,
  onMonthChange,
  onDateSelect,
}) {
  const styles = useStyles();
  const weeks = listMonthWeeks(month, getWeekStart());
  const currentMonth = getMonthKey(today);

  function renderDay(date) {
    if (getMonthKey(date) !== month) return <View key={date} style={styles.column} />;
    return (
      <CalendarDay
        key={date}
        date={date}
        entries={entriesByDate.get(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onDateSelect}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <Across style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          size={32}
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addMonthsToKey(month, -1))}
        />
        <Txt kind="heading" role="heading" aria-level={2} aria-live="polite" center style={styles.column}>
          {intlFormat(parseISO(month), { month: 'long', year: 'numeric' })}
        </Txt>
        <IconButton
          icon="chevron-forward"
          size={32}
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonthsToKey(month, 1))}
        />
      </Across>
      <Across gap={0} aria-hidden>
        {weeks[0].map((date) => (
          <Txt key={date} kind="label" center style={styles.column}>
            {intlFormat(parseISO(date), { weekday: 'narrow' })}
          </Txt>
        ))}
      </Across>
      <View role="radiogroup">
        {weeks.map((week) => (
          <Across key={week[0]} gap={0}>
            {week.map(renderDay)}
          </Across>
        ))}
      </View>
      <Across wrap style={styles.shortcuts}>
        {selectedDate && (
          <Button small look="quiet" title={t('agenda.showAllDays')} onPress={() => onDateSelect(null)} />
        )}
        {month !== currentMonth && (
          <Button
            small
            look="quiet"
            title={t('calendar.thisMonth')}
            onPress={() => onMonthChange(currentMonth)}
          />
        )}
      </Across>
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Seven 44-point targets fit a 320-point screen only with this small padding.
  calendar: {
    paddingHorizontal: 6,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  navigation: { paddingHorizontal: 4, paddingBottom: 4 },
  column: { flex: 1 },
  shortcuts: { justifyContent: 'center', rowGap: 0 },
}));
