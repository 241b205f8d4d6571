import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { moveStartDate, moveStartTime } from '@porchlight/core/plan/forms';
import { DATE_MAX, DATE_MIN } from '@porchlight/core/plan/limits';
import DateTimeField from '../../components/DateTimeField';
import { Across, Down } from '../../components/Layout';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { useTextScale } from '../../theme';

const SCHEDULE_FIELDS = ['startDate', 'startTime', 'endDate', 'endTime'];
const DATE_BOUNDS = { minimumDate: DATE_MIN, maximumDate: DATE_MAX };
const FIELD_MIN_WIDTH = 155;

/** The all-day switch and the start and end pickers of the event form. They are validated on every change. */
export default function ScheduleFields({ form }) {
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_MIN_WIDTH * useTextScale() };

  function applyChanges(changes) {
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value, { shouldDirty: true });
    form.trigger(SCHEDULE_FIELDS);
  }

  const getFieldProps = (name) => ({
    label: t(`event.${name}`),
    value: values[name],
    error: errors[name]?.message,
    onChange: (value) => applyChanges({ [name]: value }),
    style: fieldStyle,
  });

  return (
    <Down>
      <RowGroup>
        <SwitchRow
          icon="sunny"
          color="amber"
          title={t('event.allDay')}
          checked={values.allDay}
          onChange={(allDay) => applyChanges({ allDay })}
        />
      </RowGroup>
      <Across wrap gap={12} style={styles.row}>
        <DateTimeField
          {...getFieldProps('startDate')}
          {...DATE_BOUNDS}
          onChange={(startDate) => applyChanges(moveStartDate(values, startDate))}
        />
        {!values.allDay && (
          <DateTimeField
            {...getFieldProps('startTime')}
            mode="time"
            onChange={(startTime) => applyChanges(moveStartTime(values, startTime))}
          />
        )}
      </Across>
      <Across wrap gap={12} style={styles.row}>
        <DateTimeField {...getFieldProps('endDate')} {...DATE_BOUNDS} />
        {!values.allDay && <DateTimeField {...getFieldProps('endTime')} mode="time" />}
      </Across>
      {!values.allDay && <Txt kind="caption">{t('event.timeZoneHint')}</Txt>}
    </Down>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
