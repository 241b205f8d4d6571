import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AudiencePicker from '../../components/AudiencePicker';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StoredVideo from '../../components/StoredVideo';
import { t } from '../../i18n';

/** The preview of a recorded Spark, with its caption and audience. */
export default function SparkReview({ draft, publish, onChange, onPublish, onRetake }) {
  const isFocused = useIsFocused();
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);
  return (
    <Screen
      title={t('sparks.new')}
      actions={<Button small title={t('compose.publish')} busy={publish.busy} onPress={onPublish} />}
    >
      <Notice text={publish.error} />
      <StoredVideo
        hasControls
        isPlaying={isFocused}
        mediaId={draft.video.id}
        label={t('sparkDraft.preview')}
        style={styles.preview}
      />
      <Button
        look="outline"
        icon="refresh"
        title={t('sparkDraft.retake')}
        onPress={() => setIsConfirmingRetake(true)}
      />
      <Field
        label={t('sparkDraft.caption')}
        placeholder={t('sparkDraft.captionPlaceholder')}
        value={draft.text}
        onChangeText={(text) => onChange({ text })}
      />
      <AudiencePicker value={draft.audience} onChange={(audience) => onChange({ audience })} />
      {isConfirmingRetake && (
        <ConfirmSheet
          title={t('sparkDraft.retakeTitle')}
          text={t('sparkDraft.retakeText')}
          confirm={t('common.discard')}
          onConfirm={onRetake}
          onClose={() => setIsConfirmingRetake(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { height: 360, borderRadius: 18 },
});
