import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { nameOf, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { requestStoryConsent } from '../../store/stories';
import { formatConsentTime } from './formatting';

export default function ConsentNotice({ story }) {
  const name = nameOf(useMember(story.consenterId));
  const requestTask = useThunk(requestStoryConsent, { done: t('story.requestRepeated') });

  if (story.consentStatus === 'declined') return <Notice icon="hand-left" text={t('story.declinedText')} />;
  if (story.consentStatus === 'granted') {
    return (
      <Notice
        tone="success"
        text={t('story.grantedText', { name, time: formatConsentTime(story.consentAt) })}
      />
    );
  }
  return (
    <Notice tone="warning" icon="hourglass" text={t('story.pendingText', { name })}>
      <Button
        small
        look="outline"
        title={t('story.repeatRequest')}
        busy={requestTask.busy}
        onPress={() => requestTask.run(story.personId)}
      />
    </Notice>
  );
}
