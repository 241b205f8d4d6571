import { isTimedMode } from '@porchlight/core/location';
import ChoiceRow from '../../components/ChoiceRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { SUPPORTS_BACKGROUND_LOCATION } from '../../device/location';
import { t } from '../../i18n';

const getRowProps = (mode) =>
  ({
    m15: { icon: 'timer', color: 'aqua' },
    h1: { icon: 'time', color: 'link' },
    h8: { icon: 'sunny', color: 'amber' },
    whileOpen: { icon: 'phone-portrait', color: 'violet', detail: t('location.whileOpenText') },
    always: {
      icon: 'infinite',
      color: 'pink',
      detail: SUPPORTS_BACKGROUND_LOCATION ? t('location.alwaysText') : t('location.needsPhone'),
      disabled: !SUPPORTS_BACKGROUND_LOCATION,
    },
  })[mode];

export default function ModeChoices({ modes, value, onChange }) {
  return (
    <>
      <RowGroup label={t('location.duration')}>
        {modes.map((mode) => (
          <ChoiceRow
            key={mode}
            title={t(`location.mode.${mode}`)}
            checked={mode === value}
            onPress={() => onChange(mode)}
            {...getRowProps(mode)}
          />
        ))}
      </RowGroup>
      {!SUPPORTS_BACKGROUND_LOCATION && isTimedMode(value) && (
        <Notice tone="info" text={t('location.browserNote')} />
      )}
    </>
  );
}
