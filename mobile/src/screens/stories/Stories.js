import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import UpgradeNotice from '../../components/UpgradeNotice';
import { nameOf, useEntitlements, useMember } from '../../hooks/useFamily';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { useOwnStories, useOwnStoryConsents } from '../../hooks/useStories';
import { t } from '../../i18n';
import { formatConsentRequest } from './formatting';
import StoryLayout from './StoryLayout';
import StoryRow from './StoryRow';

const isLoaded = ({ status }) => status === 'live' || status === 'cached';

function ConsentRow({ consent }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<MemberAvatar memberId={consent.authorId} size={34} />}
      title={formatConsentRequest(consent, nameOf(useMember(consent.authorId)))}
      detail={t(`stories.answer.${consent.status}`)}
      onPress={() => navigation.navigate('StoryConsent', { storyId: consent.id })}
    />
  );
}

function FeedGroup({ label, feed, renderRow }) {
  if (feed.docs.length === 0) return null;
  return (
    <RowGroup label={label}>
      {feed.docs.map(renderRow)}
      {feed.hasMore && <Button look="quiet" title={t('stories.showMore')} onPress={feed.loadMore} />}
    </RowGroup>
  );
}

export default function Stories({ navigation }) {
  const entitlements = useEntitlements();
  const consentFeed = useOwnStoryConsents();
  const storyFeed = useOwnStories();
  useMarkAlertsRead('/stories');
  const unloadedFeed = [consentFeed, storyFeed].find((feed) => !isLoaded(feed));
  const isEmpty = !unloadedFeed && consentFeed.docs.length === 0 && storyFeed.docs.length === 0;

  return (
    <StoryLayout title={t('stories.title')}>
      <FeedGroup
        label={t('stories.requests')}
        feed={consentFeed}
        renderRow={(consent) => <ConsentRow key={consent.id} consent={consent} />}
      />
      <FeedGroup
        label={t('stories.own')}
        feed={storyFeed}
        renderRow={(story) => <StoryRow key={story.id} story={story} />}
      />
      {unloadedFeed && <FeedState feed={unloadedFeed} />}
      {isEmpty && <EmptyState icon="book" title={t('stories.empty')} text={t('stories.emptyText')} />}
      {entitlements.ai ? (
        <Button icon="people" title={t('stories.choose')} onPress={() => navigation.navigate('People')} />
      ) : (
        <UpgradeNotice text={t('stories.upgrade')} />
      )}
    </StoryLayout>
  );
}
