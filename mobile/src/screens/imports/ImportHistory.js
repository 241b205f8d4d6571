import { useNavigation } from '@react-navigation/native';
import FeedState from '../../components/FeedState';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useGroupImports, useImports } from '../../hooks/useImports';
import { t } from '../../i18n';
import { formatDate } from '../../utils/format';

// Imports with any other status have nothing to show.
const ICONS_BY_STATUS = {
  review: { icon: 'eye', color: 'amber' },
  importing: { icon: 'sync', color: 'link' },
  imported: { icon: 'checkmark-circle', color: 'positive' },
  failed: { icon: 'alert-circle', color: 'negative' },
  undoing: { icon: 'sync', color: 'link' },
  undone: { icon: 'arrow-undo', color: 'supporting' },
};

export default function ImportHistory() {
  const navigation = useNavigation();
  const gedcomFeed = useImports();
  const groupFeed = useGroupImports();
  const gedcomImports = gedcomFeed.docs.filter(({ status }) => status in ICONS_BY_STATUS);

  const failedFeed = [gedcomFeed, groupFeed].find(({ status }) => status === 'failed');
  if (failedFeed) return <FeedState feed={failedFeed} />;
  if (gedcomImports.length + groupFeed.docs.length === 0 && !gedcomFeed.hasMore) return null;

  return (
    <RowGroup label={t('imports.history')}>
      {groupFeed.docs.map(({ id, invitees, sentInviteIds, createdAt }) => (
        <Row
          key={id}
          icon="mail"
          color="pink"
          title={t('groupInvites.summary', { count: invitees.length })}
          detail={`${t('groupInvites.sentCount', { count: sentInviteIds.length })} · ${formatDate(createdAt)}`}
          onPress={() => navigation.navigate('GroupInvites', { importId: id })}
        />
      ))}
      {gedcomImports.map(({ id, fileName, status, createdAt }) => (
        <Row
          key={id}
          {...ICONS_BY_STATUS[status]}
          title={fileName}
          detail={`${t(`gedcom.status.${status}`)} · ${formatDate(createdAt)}`}
          onPress={() => navigation.navigate('GedcomImport', { importId: id })}
        />
      ))}
      {gedcomFeed.hasMore && (
        <Row icon="time" title={t('imports.showEarlier')} trailing={null} onPress={gedcomFeed.loadMore} />
      )}
    </RowGroup>
  );
}
