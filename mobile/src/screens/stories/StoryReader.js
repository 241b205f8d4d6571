import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import FrostedCard from '../../components/FrostedCard';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Txt from '../../components/Txt';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { unpublishStory } from '../../store/stories';
import { formatConsentTime, formatStoryTitle } from './formatting';
import StoryCover from './StoryCover';

function EditRow({ storyId }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row icon="create" title={t('story.edit')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          look="main"
          title={t('story.editTitle')}
          text={t('story.editText')}
          confirm={t('story.editConfirm')}
          onConfirm={() => dispatch(unpublishStory(storyId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function StoryReader({ story }) {
  const navigation = useNavigation();
  const memberId = useMe().id;
  const authorName = nameOf(useMember(story.authorId));
  const consenterName = nameOf(useMember(story.consenterId));
  const openConsent = () => navigation.navigate('StoryConsent', { storyId: story.id });
  const openReport = () => navigation.navigate('Report', { targetPath: `members/${story.authorId}` });

  return (
    <>
      <StoryCover personId={story.personId} personName={story.personName} height={300} />
      <FrostedCard>
        <Down>
          <Txt kind="title" role="heading" aria-level={2}>
            {formatStoryTitle(story)}
          </Txt>
          <Across>
            <MemberAvatar memberId={story.authorId} size={28} />
            <Down grow>
              <Txt size={13} color="supporting">
                {t('story.byline', { name: authorName })}
              </Txt>
            </Down>
          </Across>
          <Txt selectable size={16}>
            {story.text.trim()}
          </Txt>
        </Down>
      </FrostedCard>
      <RowGroup>
        <Row
          icon="shield-checkmark"
          color="positive"
          title={t('story.consentedBy', { name: consenterName })}
          detail={formatConsentTime(story.consentAt)}
        />
        {story.consenterId === memberId && (
          <Row icon="hand-left" color="amber" title={t('story.reviewConsent')} onPress={openConsent} />
        )}
        {story.authorId === memberId ? (
          <EditRow storyId={story.id} />
        ) : (
          <Row icon="flag" color="pink" title={t('story.report')} onPress={openReport} />
        )}
      </RowGroup>
    </>
  );
}
