import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MESSAGE_TEXT_MAX } from '@porchlight/core/chat';
import AttachProgress from '../../components/AttachProgress';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import WritingBar from '../../components/WritingBar';
import useMessageDraft from '../../hooks/useMessageDraft';
import useVoiceNoteDraft from '../../hooks/useVoiceNoteDraft';
import { explain, t } from '../../i18n';
import AttachmentSheet from './AttachmentSheet';
import AttachmentTray from './AttachmentTray';
import { ComposerQuote } from './Quote';
import RecordingBar from './RecordingBar';

/** Holds the draft, so that typing re-renders nothing outside it. `ref` exposes `startReply(messageId)`. */
export default function Composer({ channel, ref }) {
  const inputRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { draft, change, addAttachment, sendAttachment, attachMedia, attachFiles, removeAttachment, submit } =
    useMessageDraft(channel.id);
  const voiceNote = useVoiceNoteDraft({ onSend: sendAttachment, onInterrupt: addAttachment });
  const isTooLong = draft.text.trim().length > MESSAGE_TEXT_MAX;

  useImperativeHandle(ref, () => ({
    startReply(replyToId) {
      change({ replyToId });
      // Waits a frame, because the closing menu holds the focus.
      requestAnimationFrame(() => inputRef.current?.focus());
    },
  }));

  function handleSend() {
    if (!submit.busy) submit.run();
  }

  return (
    <>
      {isTooLong && (
        <Notice
          text={explain({ reason: 'tooLong', values: { limit: MESSAGE_TEXT_MAX } })}
          style={styles.notice}
        />
      )}
      {draft.replyToId && (
        <ComposerQuote messageId={draft.replyToId} onCancel={() => change({ replyToId: null })} />
      )}
      <AttachProgress attach={attachMedia} style={styles.notice} />
      {draft.attachments.length > 0 && (
        <AttachmentTray attachments={draft.attachments} onRemove={removeAttachment.run} />
      )}
      {voiceNote.isRecording ? (
        <RecordingBar voiceNote={voiceNote} />
      ) : (
        <WritingBar
          ref={inputRef}
          label={t('chat.write')}
          sendLabel={t('chat.send')}
          value={draft.text}
          hasAttachments={draft.attachments.length > 0}
          onChangeText={(text) => change({ text })}
          onSend={handleSend}
          leading={
            <IconButton
              icon="add"
              size={40}
              iconSize={24}
              label={t('chat.attach')}
              disabled={attachMedia.busy || attachFiles.busy}
              onPress={() => setIsSheetOpen(true)}
            />
          }
          idle={<IconButton icon="mic" size={40} label={t('chat.record')} onPress={voiceNote.start.run} />}
        />
      )}
      <AttachmentSheet
        visible={isSheetOpen}
        channel={channel}
        onPickMedia={attachMedia.run}
        onPickFiles={attachFiles.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginVertical: 6 },
});
