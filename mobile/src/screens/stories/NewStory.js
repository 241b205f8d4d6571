import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { isAdmin } from '@porchlight/core/permissions';
import { getLinkedMemberIds } from '@porchlight/core/tree/access';
import { getProfile } from '@porchlight/core/tree/person';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import UpgradeNotice from '../../components/UpgradeNotice';
import { useEntitlements, useMe } from '../../hooks/useFamily';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { requestStoryConsent } from '../../store/stories';
import { formatPersonName, formatShortName } from '../../utils/persons';
import PersonLoader from '../tree/PersonLoader';
import AiDisclosure from './AiDisclosure';
import StoryCover from './StoryCover';
import StoryLayout from './StoryLayout';

function getSubjectKind(person, memberId) {
  if (person.memberId === memberId) return 'self';
  if (getLinkedMemberIds(person).length > 0) return 'member';
  return getProfile(person).deceased ? 'deceased' : 'notInvited';
}

function InviteAction({ person }) {
  const navigation = useNavigation();
  if (!isAdmin(useMe())) return <Notice tone="info" text={t('story.new.askAdmin')} />;
  return (
    <Button
      icon="person-add"
      title={t('story.new.invite', { name: formatShortName(person) })}
      onPress={() =>
        navigation.navigate('Invites', { personId: person.id, inviteeName: formatPersonName(person) })
      }
    />
  );
}

function RequestAction({ person, title }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entitlements = useEntitlements();

  async function requestConsent() {
    const { storyId } = await dispatch(requestStoryConsent(person.id));
    navigation.replace('Story', { storyId });
  }
  const requestTask = useTask(requestConsent, { inline: true });

  if (!entitlements.ai) return <UpgradeNotice text={t('refusal.aiPlanRequired')} />;
  return (
    <>
      <AiDisclosure />
      <Notice text={requestTask.error} />
      <Button title={title} busy={requestTask.busy} onPress={requestTask.run} />
    </>
  );
}

function ConsentStep({ person }) {
  const subjectKind = getSubjectKind(person, useMe().id);
  return (
    <StoryLayout title={t('story.write')}>
      <StoryCover personId={person.id} />
      <Txt kind="heading" role="heading" aria-level={2}>
        {t('story.new.title')}
      </Txt>
      <Txt>{t(`story.new.${subjectKind}`, { name: formatShortName(person) })}</Txt>
      {subjectKind === 'notInvited' ? (
        <InviteAction person={person} />
      ) : (
        <RequestAction
          person={person}
          title={subjectKind === 'self' ? t('story.new.start') : t('story.new.request')}
        />
      )}
    </StoryLayout>
  );
}

export default function NewStory({ route }) {
  return <PersonLoader personId={route.params.personId} component={ConsentStep} />;
}
