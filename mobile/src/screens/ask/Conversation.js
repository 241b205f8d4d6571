import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import UpgradeNotice from '../../components/UpgradeNotice';
import useConversation from '../../hooks/useConversation';
import useSpeech from '../../hooks/useSpeech';
import useVoiceQuestion from '../../hooks/useVoiceQuestion';
import { t } from '../../i18n';
import AskLayout from './AskLayout';
import HistoryDrawer from './HistoryDrawer';
import PromptChips from './PromptChips';
import QuestionBar from './QuestionBar';
import TurnList from './TurnList';

/** A member whose plan has lapsed keeps their conversations, and sees the upgrade instead of the input. */
export default function Conversation({ entitlements }) {
  const conversation = useConversation();
  const speech = useSpeech();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  async function handleTranscript(transcript) {
    const answer = await conversation.askQuestion(transcript);
    if (answer?.text) await speech.startSpeaking(answer);
  }
  const voice = useVoiceQuestion(handleTranscript);
  const isBusy = conversation.isAsking || voice.isRecording || voice.isTranscribing;

  function handleAsk(question) {
    voice.clearFailure();
    conversation.askQuestion(question);
  }

  const actions = (
    <>
      {conversation.conversationId !== null && (
        <IconButton
          icon="add"
          label={t('ask.newConversation')}
          disabled={isBusy}
          onPress={() => conversation.openConversation(null)}
        />
      )}
      <IconButton
        icon="time-outline"
        label={t('ask.history')}
        disabled={isBusy}
        onPress={() => setIsHistoryOpen(true)}
      />
    </>
  );
  const footer = entitlements.ai ? (
    <QuestionBar
      conversation={conversation}
      voice={voice}
      speech={speech}
      hasVoice={entitlements.voice}
      onAsk={handleAsk}
    />
  ) : (
    <UpgradeNotice text={t('refusal.aiPlanRequired')} style={styles.upgrade} />
  );

  return (
    <AskLayout scroll={false} actions={actions} footer={footer}>
      <TurnList conversation={conversation} speech={entitlements.voice && !voice.isRecording ? speech : null}>
        <PromptChips disabled={!entitlements.ai || isBusy || conversation.text !== ''} onAsk={handleAsk} />
      </TurnList>
      {isHistoryOpen && <HistoryDrawer conversation={conversation} onClose={() => setIsHistoryOpen(false)} />}
    </AskLayout>
  );
}

const styles = StyleSheet.create({
  upgrade: { margin: 16 },
});
