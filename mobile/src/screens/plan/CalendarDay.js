import { memo } from 'react';
import { View } from 'react-native';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { PILL, themed, useColors } from '../../theme';
import { ENTRY_COLORS } from './colors';
import { formatFullDate } from './formatting';

const DOT_COUNT_MAX = 3;

function getTextColor({ isSelected, isToday }) {
  if (isSelected) return 'onFill';
  return isToday ? 'violet' : 'body';
}

function CalendarDay({ date, entries, isToday, isSelected, onSelect }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      role="radio"
      label={t('calendar.day', { day: formatFullDate(date), count: entries.length })}
      checked={isSelected}
      onPress={() => onSelect(isSelected ? null : date)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Txt
          weight={isToday ? '800' : '500'}
          color={getTextColor({ isSelected, isToday })}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </Txt>
      </View>
      <View style={styles.dots}>
        {entries.slice(0, DOT_COUNT_MAX).map(({ id, type }) => (
          <View key={id} style={[styles.dot, { backgroundColor: colors[ENTRY_COLORS[type]] }]} />
        ))}
      </View>
    </Tap>
  );
}

export default memo(CalendarDay);

const useStyles = themed((colors) => ({
  cell: { flex: 1, alignItems: 'center', gap: 2 },
  number: { minWidth: 32, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: PILL },
  today: { borderWidth: 1.5, borderColor: colors.violet },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, height: 5, borderRadius: PILL },
}));
