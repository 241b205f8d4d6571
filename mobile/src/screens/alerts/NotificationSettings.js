import { useState } from 'react';
import {
  ALERT_KINDS,
  DEFAULT_NOTIFICATION_SETTINGS,
  DELIVERY_MODES,
  DIGEST_ALERT_MODES,
} from '@porchlight/core/alerts';
import ChoiceRow from '../../components/ChoiceRow';
import FeedState from '../../components/FeedState';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import useMemberSettings from '../../hooks/useMemberSettings';
import { t } from '../../i18n';
import alertIcons from './alertIcons';
import DeviceStatusCard from './DeviceStatusCard';
import QuietHoursSettings from './QuietHoursSettings';

const MODE_ICONS = {
  instant: { icon: 'flash', color: 'positive' },
  digest: alertIcons.digest,
  off: { icon: 'notifications-off', color: 'supporting' },
};

function DeliveryModeSheet({ kind, selectedMode, onSelect, onClose }) {
  const modes = kind === 'digest' ? DIGEST_ALERT_MODES : DELIVERY_MODES;
  return (
    <Sheet title={t(`alertKind.${kind}`)} onClose={onClose}>
      <RowGroup>
        {modes.map((mode) => (
          <ChoiceRow
            key={mode}
            {...MODE_ICONS[mode]}
            title={t(`notifications.mode.${mode}`)}
            detail={t(`notifications.modeText.${mode}`, { context: kind })}
            checked={mode === selectedMode}
            onPress={() => onSelect(mode)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export default function NotificationSettings() {
  const { feed, isLoaded, settings, saveSettings } = useMemberSettings(
    'notifications',
    DEFAULT_NOTIFICATION_SETTINGS,
  );
  const [editedKind, setEditedKind] = useState(null);

  function handleSelect(mode) {
    saveSettings({ [editedKind]: mode });
    setEditedKind(null);
  }

  if (!isLoaded) {
    return (
      <Screen title={t('notifications.title')}>
        <FeedState feed={feed} />
      </Screen>
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      <DeviceStatusCard />
      <RowGroup label={t('notifications.kinds')}>
        {ALERT_KINDS.map((kind) => (
          <Row
            key={kind}
            {...alertIcons[kind]}
            title={t(`alertKind.${kind}`)}
            value={t(`notifications.mode.${settings[kind]}`)}
            onPress={() => setEditedKind(kind)}
          />
        ))}
      </RowGroup>
      <QuietHoursSettings settings={settings} onChange={saveSettings} />
      {editedKind && (
        <DeliveryModeSheet
          kind={editedKind}
          selectedMode={settings[editedKind]}
          onSelect={handleSelect}
          onClose={() => setEditedKind(null)}
        />
      )}
    </Screen>
  );
}
