import { useState } from 'react';
import { buildMessagePreview } from '@porchlight/core/chat';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import useMessageSummary, { useGetSenderName } from '../../hooks/useMessageSummary';
import { useMessage } from '../../hooks/useThread';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import { getBubbleTextColor } from './formatting';
import { useThreadActions, useThreadChannel } from './threadContext';

// The quoted message is read live, so an edit or a deletion also changes every reply to it.
function useQuote(messageId) {
  const message = useMessage(useThreadChannel(), messageId);
  const preview = message && buildMessagePreview(message);
  const text = useMessageSummary(preview && { ...preview, text: message.text || preview.text });
  const getSenderName = useGetSenderName();
  return { name: message ? getSenderName(message.senderId) : null, text: text ?? t('chat.quoteUnavailable') };
}

/** The quote inside a reply. Pressing it scrolls to the original, or expands the quote if that is not loaded. */
export function BubbleQuote({ messageId, isOwn }) {
  const styles = useStyles();
  const { scrollToMessage } = useThreadActions();
  const { name, text } = useQuote(messageId);
  const [isExpanded, setIsExpanded] = useState(false);
  const color = getBubbleTextColor(isOwn);

  function handlePress() {
    if (!scrollToMessage(messageId)) setIsExpanded(!isExpanded);
  }

  return (
    <Tap
      label={t('chat.quote', { text: [name, text].filter(Boolean).join(': ') })}
      onPress={handlePress}
      style={[styles.quote, isOwn && styles.ownQuote]}
    >
      {name && (
        <Txt size={12} weight="700" color={color} numberOfLines={1}>
          {name}
        </Txt>
      )}
      <Txt size={13} color={color} numberOfLines={isExpanded ? undefined : 2}>
        {text}
      </Txt>
    </Tap>
  );
}

/** The quote above the composer while a reply is being written. */
export function ComposerQuote({ messageId, onCancel }) {
  const styles = useStyles();
  const { name, text } = useQuote(messageId);
  return (
    <Across style={styles.composerQuote}>
      <Down grow gap={0}>
        <Txt size={12} weight="700" color="violet" numberOfLines={1}>
          {name ? t('chat.replyingTo', { name }) : t('chat.reply')}
        </Txt>
        <Txt size={13} color="supporting" numberOfLines={1}>
          {text}
        </Txt>
      </Down>
      <IconButton icon="close" size={26} label={t('chat.cancelReply')} onPress={onCancel} />
    </Across>
  );
}

const useStyles = themed((colors) => ({
  quote: {
    marginHorizontal: 8,
    marginTop: 8,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
    borderLeftWidth: 3,
    borderLeftColor: colors.fill,
    backgroundColor: tint(colors.black, 0.07),
  },
  ownQuote: { borderLeftColor: colors.lamp, backgroundColor: tint(colors.black, 0.2) },
  composerQuote: {
    marginHorizontal: 12,
    marginVertical: 6,
    paddingLeft: 12,
    paddingVertical: 2,
    borderRadius: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.violet,
    backgroundColor: colors.panel,
  },
}));
