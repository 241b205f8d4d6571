import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { STORY_TEXT_MAX, STORY_TITLE_MAX } from '@porchlight/core/stories/limits';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Field from '../../components/Field';
import { useGoBack } from '../../components/Header';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import UpgradeNotice from '../../components/UpgradeNotice';
import { useEntitlements } from '../../hooks/useFamily';
import useStoryDraft from '../../hooks/useStoryDraft';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { publishStory } from '../../store/stories';
import AiHelper from './AiHelper';
import ConflictCard from './ConflictCard';
import ConsentNotice from './ConsentNotice';
import StoryCover from './StoryCover';

const getLengthError = (text, limit) => (text.length > limit ? t('refusal.tooLong', { limit }) : null);

function DeleteButton({ onDelete }) {
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        look="quiet"
        icon="trash-outline"
        title={t('story.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('story.deleteTitle')}
          text={t('story.deleteText')}
          confirm={t('common.delete')}
          onConfirm={() => onDelete().then(goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function StoryEditor({ story }) {
  const entitlements = useEntitlements();
  const { draft, isSynced, isEditable, updateDraft, appendText, deleteDraft } = useStoryDraft(story);
  const publishTask = useThunk(publishStory, { inline: true, done: t('story.publishedToast') });
  const isUnlocked = entitlements.ai && story.consentStatus === 'granted';

  return (
    <>
      <StoryCover personId={story.personId} personName={story.personName} />
      <ConsentNotice story={story} />
      {!entitlements.ai && isEditable && <UpgradeNotice text={t('story.planRequired')} />}
      {story.conflictText !== '' && isEditable && <ConflictCard story={story} onAppend={appendText} />}
      <Field
        label={t('story.titleLabel')}
        placeholder={t('story.untitled', { name: story.personName })}
        value={draft.title}
        error={getLengthError(draft.title, STORY_TITLE_MAX)}
        readOnly={!isEditable}
        onChangeText={(title) => updateDraft({ title })}
      />
      <Field
        multiline
        label={t('story.textLabel')}
        placeholder={t('story.textPlaceholder')}
        hint={isSynced ? t('story.saved') : t('story.savedOnDevice')}
        limit={STORY_TEXT_MAX}
        value={draft.text}
        error={getLengthError(draft.text, STORY_TEXT_MAX)}
        readOnly={!isEditable}
        onChangeText={(text) => updateDraft({ text })}
        style={styles.text}
      />
      <AiHelper story={story} draftText={draft.text} isEnabled={isUnlocked} onAccept={appendText} />
      <Notice text={publishTask.error} />
      <Button
        icon="book"
        title={t('story.publish')}
        disabled={!isUnlocked || !draft.text.trim()}
        busy={publishTask.busy}
        onPress={() => publishTask.run(story.id, draft)}
      />
      <Txt kind="caption" center>
        {t('story.publishHint', { name: story.personName })}
      </Txt>
      <DeleteButton onDelete={deleteDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { maxHeight: 280, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
