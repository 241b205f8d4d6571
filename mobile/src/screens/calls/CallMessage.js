import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { themed } from '../../theme';
import { clockTime } from '../../utils/dates';
import { KIND_ICONS, formatCallDuration } from './callDisplay';

function getOutcomeText({ outcome, durationMs }, isOutgoing) {
  if (outcome === 'ended') return t('call.lasted', { duration: formatCallDuration(durationMs) });
  if (outcome === 'declined') return t('call.end.declined');
  return isOutgoing ? t('call.end.noAnswer') : null;
}

/** The record of a finished call in a thread. `message.senderId` started the call. */
export default function CallMessage({ message: { call, senderId, sentAt } }) {
  const styles = useStyles();
  const isOutgoing = senderId === useMe().id;
  const isMissed = call.outcome === 'missed' && !isOutgoing;
  const details = [getOutcomeText(call, isOutgoing), clockTime(sentAt)].filter(Boolean);
  return (
    <Across testID="call-message" gap={10} style={styles.card}>
      <IconTile round icon={KIND_ICONS[call.kind]} color={isMissed ? 'negative' : 'violet'} />
      <Down gap={0} style={styles.text}>
        <Txt kind="row" size={14} color={isMissed ? 'negative' : 'heading'}>
          {isMissed ? t(`call.missed.${call.kind}`) : t(`call.kind.${call.kind}`)}
        </Txt>
        <Txt kind="caption">{details.join(' · ')}</Txt>
      </Down>
    </Across>
  );
}

const useStyles = themed((colors) => ({
  card: {
    maxWidth: '90%',
    alignSelf: 'center',
    marginVertical: 4,
    paddingLeft: 10,
    paddingRight: 16,
    paddingVertical: 8,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  text: { flexShrink: 1 },
}));
