import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { formatStoryTitle } from './formatting';

export default function StoryRow({ story }) {
  const navigation = useNavigation();
  const authorName = nameOf(useMember(story.authorId));
  const props =
    story.status === 'published'
      ? { icon: 'book', color: 'pink', detail: t('story.publishedBy', { name: authorName }) }
      : { icon: 'create', color: 'amber', detail: t(`story.draftStatus.${story.consentStatus}`) };
  return (
    <Row
      {...props}
      title={formatStoryTitle(story)}
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
    />
  );
}
