import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Screen from '../../components/Screen';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import { useAdminLog } from '../../hooks/useAdmin';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';

function LogEntry({ entry }) {
  const text = t([`adminLog.${entry.type}`, 'adminLog.unknown'], {
    actor: nameOf(useMember(entry.actorId)),
    member: nameOf(useMember(entry.memberId)),
    name: entry.name,
    previousName: entry.previousName,
    permission: entry.permission && t(`permissions.${entry.permission}`),
    context: entry.actorId === entry.memberId ? 'self' : undefined,
  });
  return (
    <Across gap={12} style={styles.entry}>
      <MemberAvatar memberId={entry.actorId} size={40} />
      <Down grow gap={1}>
        <Txt color="heading">{text}</Txt>
        <Txt kind="caption">
          <TimeAgo time={entry.createdAt} />
        </Txt>
      </Down>
    </Across>
  );
}

const renderEntry = ({ item }) => <LogEntry entry={item} />;

export default function AdminLog() {
  const feed = useAdminLog();
  const header = (
    <Txt color="supporting" style={styles.intro}>
      {t('adminLog.intro')}
    </Txt>
  );
  return (
    <Screen title={t('adminLog.title')} scroll={false}>
      <FeedList
        feed={feed}
        tabIndex={0}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        empty={<EmptyState icon="receipt" title={t('adminLog.empty')} text={t('adminLog.emptyText')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: 16, paddingBottom: 8 },
  entry: { paddingHorizontal: 16, paddingVertical: 10 },
});
