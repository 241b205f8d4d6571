import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinuteOfDay, parseMinuteOfDay } from '@porchlight/core/alerts';
import DateTimeField from '../../components/DateTimeField';
import { Across, Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import Txt from '../../components/Txt';
import { getDeviceTimeZone } from '../../hooks/useTimeZoneSync';
import { t } from '../../i18n';

/** A time picker for `minuteOfDay`. The entry is held locally, because a browser reports partial input as null. */
function MinuteOfDayField({ label, minuteOfDay, onChange }) {
  const [entry, setEntry] = useState(undefined);

  function handleChange(timeKey) {
    setEntry(timeKey);
    if (timeKey) onChange(parseMinuteOfDay(timeKey));
  }

  const value = entry === undefined ? formatMinuteOfDay(minuteOfDay) : entry;
  return (
    <DateTimeField mode="time" label={label} value={value} onChange={handleChange} style={styles.field} />
  );
}

export default function QuietHoursSettings({ settings, onChange }) {
  const { quietHoursEnabled, quietStartMinute, quietEndMinute } = settings;
  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        title={t('quietHours.title')}
        detail={t('quietHours.text')}
        checked={quietHoursEnabled}
        onChange={(isEnabled) => onChange({ quietHoursEnabled: isEnabled })}
      />
      {quietHoursEnabled && (
        <Down style={styles.times}>
          <Across wrap gap={12}>
            <MinuteOfDayField
              label={t('quietHours.start')}
              minuteOfDay={quietStartMinute}
              onChange={(minute) => onChange({ quietStartMinute: minute })}
            />
            <MinuteOfDayField
              label={t('quietHours.end')}
              minuteOfDay={quietEndMinute}
              onChange={(minute) => onChange({ quietEndMinute: minute })}
            />
          </Across>
          {quietStartMinute === quietEndMinute && <Notice tone="warning" text={t('quietHours.sameTime')} />}
          <Txt kind="caption">
            {t('quietHours.timeZone', { timeZone: getDeviceTimeZone().replaceAll('_', ' ') })}
          </Txt>
        </Down>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  times: { padding: 15 },
  field: { flexGrow: 1, flexBasis: 150 },
});
