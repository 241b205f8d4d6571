import FeedState from '../../components/FeedState';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { useStory } from '../../hooks/useStories';
import StoryEditor from './StoryEditor';
import StoryLayout from './StoryLayout';
import StoryReader from './StoryReader';

/** Shows the reader for a published story, and the editor for a draft, which only its author can load. */
export default function Story({ route }) {
  const { storyId } = route.params;
  const feed = useStory(storyId);
  const story = feed.doc;
  useMarkAlertsRead(`/story/${storyId}`);
  return (
    <StoryLayout key={`${storyId}:${story?.status}`}>
      {!story && <FeedState feed={feed} />}
      {story?.status === 'published' && <StoryReader story={story} />}
      {story?.status === 'draft' && <StoryEditor story={story} />}
    </StoryLayout>
  );
}
