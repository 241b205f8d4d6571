import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Notice from '../../components/Notice';
import OpenSettingsButton from '../../components/OpenSettingsButton';
import RecordingBar from '../../components/RecordingBar';
import Sheet from '../../components/Sheet';
import Txt from '../../components/Txt';
import UpgradeNotice from '../../components/UpgradeNotice';
import WritingBar from '../../components/WritingBar';
import { t } from '../../i18n';
import PendingIndicator from './PendingIndicator';

function FailureNotice({ conversation, voice, onAsk }) {
  if (voice.failure) {
    return (
      <Notice text={voice.failure.text} style={styles.notice}>
        {voice.failure.reason === 'recordingDenied' && <OpenSettingsButton small look="outline" />}
      </Notice>
    );
  }
  if (!conversation.text.trim()) return null;
  return (
    <Notice text={conversation.errorText} style={styles.notice}>
      <Button small look="outline" title={t('common.tryAgain')} onPress={() => onAsk(conversation.text)} />
    </Notice>
  );
}

function QuestionInput({ conversation, voice, onAsk, onMicrophonePress }) {
  if (voice.isRecording) {
    return (
      <RecordingBar
        durationMs={voice.durationMs}
        levels={voice.levels}
        sendLabel={t('ask.send')}
        onSend={voice.sendRecording}
        onDiscard={voice.discardRecording}
      />
    );
  }
  if (voice.isTranscribing) {
    return (
      <Across style={styles.transcribing}>
        <PendingIndicator label={t('ask.transcribing')} />
        <Txt color="supporting" aria-hidden>
          {t('ask.transcribing')}
        </Txt>
      </Across>
    );
  }
  const { text, setText, isAsking } = conversation;
  return (
    <WritingBar
      label={t('ask.question')}
      sendLabel={t('ask.send')}
      value={text}
      readOnly={isAsking}
      onChangeText={setText}
      onSend={() => onAsk(text)}
      idle={
        <IconButton
          icon="mic"
          size={40}
          fill="fill"
          color="onFill"
          label={t('ask.record')}
          disabled={isAsking}
          onPress={onMicrophonePress}
        />
      }
    />
  );
}

export default function QuestionBar({ conversation, voice, speech, hasVoice, onAsk }) {
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const closeUpgrade = () => setIsUpgradeOpen(false);

  async function startRecording() {
    await speech.stopSpeaking();
    await voice.startRecording();
  }

  return (
    <View>
      <FailureNotice conversation={conversation} voice={voice} onAsk={onAsk} />
      <QuestionInput
        conversation={conversation}
        voice={voice}
        onAsk={onAsk}
        onMicrophonePress={hasVoice ? startRecording : () => setIsUpgradeOpen(true)}
      />
      <Txt kind="caption" size={11} center style={styles.disclaimer}>
        {t('ask.disclaimer')}
      </Txt>
      {isUpgradeOpen && (
        <Sheet title={t('ask.record')} onClose={closeUpgrade}>
          <Txt>{t('ask.voiceText')}</Txt>
          <UpgradeNotice text={t('refusal.voicePlanRequired')} onNavigate={closeUpgrade} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginBottom: 8 },
  transcribing: { minHeight: 61, justifyContent: 'center' },
  disclaimer: { paddingHorizontal: 16, paddingBottom: 8 },
});
