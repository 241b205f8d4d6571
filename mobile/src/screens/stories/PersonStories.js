import { useNavigation } from '@react-navigation/native';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useEntitlements } from '../../hooks/useFamily';
import { usePersonStories } from '../../hooks/useStories';
import { t } from '../../i18n';
import StoryRow from './StoryRow';

/** The stories section of a person's profile. */
export default function PersonStories({ person }) {
  const navigation = useNavigation();
  const { ownStory, publishedStories } = usePersonStories(person.id);
  const canStartStory = useEntitlements().ai && !ownStory && !person.unknown;
  const hasOwnDraft = ownStory?.status === 'draft';
  if (publishedStories.length === 0 && !hasOwnDraft && !canStartStory) return null;

  return (
    <RowGroup label={t('stories.title')}>
      {publishedStories.map((story) => (
        <StoryRow key={story.id} story={story} />
      ))}
      {hasOwnDraft && <StoryRow story={ownStory} />}
      {canStartStory && (
        <Row
          icon="sparkles"
          title={t('story.write')}
          label={`${t('story.write')}, ${t('story.beta')}`}
          trailing={<Pill color="amber" text={t('story.beta')} />}
          onPress={() => navigation.navigate('NewStory', { personId: person.id })}
        />
      )}
    </RowGroup>
  );
}
