import { View } from 'react-native';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Txt from '../../components/Txt';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';
import CallPortrait from './CallPortrait';
import StreamView from './StreamView';
import { getStatusText } from './callDisplay';

function TileCaption({ icon, iconColor, text }) {
  const styles = useStyles();
  return (
    <Across gap={5} style={styles.caption}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <Txt size={12} weight="600" color="onFill" numberOfLines={1} style={styles.captionText}>
        {text}
      </Txt>
    </Across>
  );
}

/** One participant's video, or their avatar, with their name and audio state. */
export default function ParticipantTile({ participant, isFullSize }) {
  const styles = useStyles();
  const { memberId, status, videoStream, isLocal, isMirrored, isMuted, isCameraOn } = participant;
  const member = useMember(memberId);
  const name = isLocal ? t('call.you') : nameOf(member);
  const statusText = getStatusText(status);
  const isConnected = status === 'connected';
  const showsVideo = isConnected && isCameraOn && Boolean(videoStream);
  const isSpeaking = isConnected && !isMuted && participant.isSpeaking;
  const label = [
    name,
    statusText,
    showsVideo && t('call.cameraOn'),
    isMuted && t('call.muted'),
    isSpeaking && t('call.speaking'),
  ]
    .filter(Boolean)
    .join(', ');

  if (isFullSize && !showsVideo) {
    return (
      <View accessible role="group" aria-label={label} style={styles.fill}>
        <CallPortrait memberId={memberId} title={name} status={statusText} isSpeaking={isSpeaking}>
          {isMuted && <TileCaption icon="mic-off" iconColor="negative" text={t('call.muted')} />}
        </CallPortrait>
      </View>
    );
  }

  return (
    <View accessible role="group" aria-label={label} style={[styles.tile, isSpeaking && styles.speaking]}>
      {showsVideo ? (
        <StreamView stream={videoStream} isMirrored={isMirrored} />
      ) : (
        <Down grow center gap={6} style={styles.avatar}>
          <MemberAvatar memberId={memberId} size={64} />
          {Boolean(statusText) && (
            <Txt kind="caption" center>
              {statusText}
            </Txt>
          )}
        </Down>
      )}
      <View style={styles.footer}>
        <TileCaption
          icon={isMuted ? 'mic-off' : isSpeaking && 'volume-high'}
          iconColor={isMuted ? 'negative' : 'positive'}
          text={name}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
  },
  speaking: { borderColor: colors.positive },
  avatar: { justifyContent: 'center', paddingBottom: 20 },
  footer: { position: 'absolute', left: 6, right: 6, bottom: 6, alignItems: 'flex-start' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL,
    backgroundColor: colors.scrim,
  },
  captionText: { flexShrink: 1 },
}));
