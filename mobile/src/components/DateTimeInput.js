import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { intlFormat } from 'date-fns/intlFormat';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDateKey, formatTimeKey, parseWallTime } from '@porchlight/core/dateKeys';
import { t } from '../i18n';
import { showError } from '../store/slices/toasts';
import { useColors } from '../theme';
import { clockTime } from '../utils/dates';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

// The picker needs a full Date for a time key. This date has no daylight-saving transition.
const REFERENCE_DATE = '2024-01-10';

const createDate = (dateKey, timeKey) => new Date(parseWallTime(dateKey, timeKey));

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholderKey: 'picker.chooseDate',
    parseValue: (dateKey) => createDate(dateKey, '12:00'),
    formatValue: formatDateKey,
    formatText: (date) => intlFormat(date, { day: 'numeric', month: 'short', year: 'numeric' }),
  },
  time: {
    icon: 'time-outline',
    placeholderKey: 'picker.chooseTime',
    parseValue: (timeKey) => createDate(REFERENCE_DATE, timeKey),
    formatValue: formatTimeKey,
    formatText: clockTime,
  },
};

/** The native control of `DateTimeField`: the compact picker on iOS, and the picker dialog on Android. */
export default function DateTimeInput({ label, mode, value, onChange, minimumDate, maximumDate }) {
  const dispatch = useDispatch();
  const colors = useColors();
  const { icon, placeholderKey, parseValue, formatValue, formatText } = MODES[mode];
  const pickerProps = {
    mode,
    minimumDate: minimumDate ? createDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? createDate(maximumDate, '23:59') : undefined,
    onValueChange: (_, date) => onChange(formatValue(date)),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      // The iOS picker has no empty state, so it is rendered once `value` is set.
      onChange(formatValue(new Date()));
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerProps,
      value: value ? parseValue(value) : new Date(),
      onError: (error) => dispatch(showError(error)),
    });
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        value={parseValue(value)}
        accentColor={colors.violet}
        themeVariant={colors.scheme}
      />
    );
  }

  const text = value ? formatText(parseValue(value)) : t(placeholderKey);
  return (
    <Tap label={label} aria-valuetext={text} onPress={handlePress} style={styles.button}>
      <Icon name={icon} size={18} color="supporting" />
      <Txt size={15} color={value ? 'heading' : 'faint'} style={styles.text}>
        {text}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
