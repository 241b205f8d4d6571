import { StyleSheet } from 'react-native';
import { SECOND } from '@porchlight/core/time';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import useNow from '../../hooks/useNow';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatCallDuration } from './callDisplay';

function ElapsedTime({ since }) {
  const now = useNow(SECOND);
  return (
    <Txt role="timer" size={13} weight="600" color="supporting" style={styles.timer}>
      {formatCallDuration(Math.max(0, now - since))}
    </Txt>
  );
}

function ConnectionSummary({ session: { call, peers, connectedAt } }) {
  const isOnline = useOnline();
  const statuses = Object.values(peers).map(({ status }) => status);
  const hasLostAllPeers = statuses.includes('reconnecting') && !statuses.includes('connected');

  if (!isOnline || hasLostAllPeers) {
    return (
      <Txt role="status" size={13} weight="700" color="amber">
        {t('call.status.reconnecting')}
      </Txt>
    );
  }
  if (connectedAt) return <ElapsedTime since={connectedAt} />;
  return (
    <Txt role="status" size={13} color="supporting">
      {call?.answeredAt === null ? t('call.calling') : t('call.status.connecting')}
    </Txt>
  );
}

export default function CallHeader({ title, session, onMinimize, onAddPeople }) {
  return (
    <Across style={styles.header}>
      <IconButton icon="chevron-down" label={t('call.minimize')} onPress={onMinimize} />
      <Down grow center gap={0}>
        <Txt kind="row" size={16} weight="700" role="heading" numberOfLines={1}>
          {title}
        </Txt>
        <ConnectionSummary session={session} />
      </Down>
      <IconButton
        icon="person-add"
        label={t('call.picker.add')}
        disabled={!session.call}
        onPress={onAddPeople}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 12, paddingVertical: 8 },
  timer: { fontVariant: ['tabular-nums'] },
});
