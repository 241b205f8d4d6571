import { useOnline } from '../hooks/useSession';
import { explain, t } from '../i18n';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What stands in for a `useLive` feed that has nothing to show. Children are its empty state. */
export default function FeedState({ feed, children }) {
  const online = useOnline();
  if (feed.status === 'loading') {
    if (online) return <Skeleton />;
    return (
      <EmptyState icon="cloud-offline" color="amber" title={t('feed.offline')} text={t('feed.offlineText')} />
    );
  }
  if (feed.status === 'failed') {
    const action = { title: t('common.tryAgain'), onPress: feed.retry };
    return (
      <EmptyState
        icon="alert-circle"
        color="negative"
        title={t('feed.failed')}
        text={explain(feed)}
        action={action}
      />
    );
  }
  if (feed.status === 'denied' || children === undefined) {
    return <EmptyState icon="eye-off" title={t('feed.gone')} text={t('refusal.notFound')} />;
  }
  return children;
}
