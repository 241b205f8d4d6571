import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FeedState from '../../components/FeedState';
import { Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import { nameOf, useMember } from '../../hooks/useFamily';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { useStoryConsent } from '../../hooks/useStories';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { answerStoryConsent } from '../../store/stories';
import AiDisclosure from './AiDisclosure';
import { formatConsentRequest, formatConsentTime } from './formatting';
import StoryLayout from './StoryLayout';

function AnswerButton({ consent, status, ...buttonProps }) {
  const answerTask = useThunk(answerStoryConsent);
  return (
    <Button {...buttonProps} busy={answerTask.busy} onPress={() => answerTask.run(consent.id, status)} />
  );
}

function WithdrawButton({ consent }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button look="outline" title={t('story.consent.withdraw')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('story.consent.withdrawTitle')}
          text={t('story.consent.withdrawText', { name: consent.personName })}
          confirm={t('story.consent.withdrawConfirm')}
          onConfirm={() => dispatch(answerStoryConsent(consent.id, 'declined'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ConsentRequest({ consent }) {
  const authorName = nameOf(useMember(consent.authorId));
  const { status, answeredAt, subjectMemberId } = consent;
  return (
    <>
      <Down center>
        <MemberAvatar ring memberId={consent.authorId} size={72} />
        <Txt kind="title" role="heading" aria-level={2} center>
          {formatConsentRequest(consent, authorName)}
        </Txt>
        <Txt center>{subjectMemberId ? t('story.consent.selfText') : t('story.consent.relativeText')}</Txt>
      </Down>
      <AiDisclosure />
      {status !== 'pending' && (
        <Notice
          tone={status === 'granted' ? 'success' : 'info'}
          text={t(`story.consent.answered.${status}`, { time: formatConsentTime(answeredAt) })}
        />
      )}
      {status === 'granted' ? (
        <WithdrawButton consent={consent} />
      ) : (
        <AnswerButton consent={consent} status="granted" title={t('story.consent.grant')} />
      )}
      {status === 'pending' && (
        <AnswerButton consent={consent} status="declined" look="outline" title={t('story.consent.decline')} />
      )}
      <Txt kind="caption" center>
        {t('story.consent.changeHint')}
      </Txt>
    </>
  );
}

export default function StoryConsent({ route }) {
  const { storyId } = route.params;
  const feed = useStoryConsent(storyId);
  useMarkAlertsRead(`/story/${storyId}/consent`);
  return (
    <StoryLayout title={t('story.consent.title')}>
      {feed.doc ? <ConsentRequest consent={feed.doc} /> : <FeedState feed={feed} />}
    </StoryLayout>
  );
}
