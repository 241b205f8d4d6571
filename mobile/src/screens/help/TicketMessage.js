import { View } from 'react-native';
import { Down } from '../../components/Layout';
import LinkedText from '../../components/LinkedText';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed } from '../../theme';

export default function TicketMessage({ message }) {
  const styles = useStyles();
  const isOwn = message.authorRole === 'member';
  return (
    <Down gap={4} style={isOwn ? styles.ownColumn : styles.agentColumn}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.agentBubble]}>
        <LinkedText selectable size={15} color={isOwn ? 'onFill' : 'body'} text={message.text} />
      </View>
      <Txt kind="caption">
        {!isOwn && `${t('help.agentName', { name: message.authorName })} · `}
        <TimeAgo time={message.sentAt} />
      </Txt>
    </Down>
  );
}

const useStyles = themed((colors) => ({
  ownColumn: { alignItems: 'flex-end' },
  agentColumn: { alignItems: 'flex-start' },
  bubble: { maxWidth: '86%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 22 },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.fill },
  agentBubble: {
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
}));
