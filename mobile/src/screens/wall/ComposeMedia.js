import { View } from 'react-native';
import { POST_MEDIA_MAX } from '@porchlight/core/wall';
import AttachProgress from '../../components/AttachProgress';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed } from '../../theme';

function SourceTile({ gradient, icon, title, ...tap }) {
  const styles = useStyles();
  return (
    <Tap label={title} style={styles.half} {...tap}>
      <Gradient name={gradient} style={styles.source}>
        <Icon name={icon} size={30} color="onFill" />
        <Txt weight="700" color="onFill" center>
          {title}
        </Txt>
      </Gradient>
    </Tap>
  );
}

export default function ComposeMedia({ attachments, attach, onRemove }) {
  const styles = useStyles();
  return (
    <Down gap={8}>
      {attachments.length === 0 ? (
        <Across gap={12} style={styles.sources}>
          <SourceTile
            gradient="lettered"
            icon="camera"
            title={t('compose.camera')}
            disabled={attach.busy}
            onPress={() => attach.run({ camera: true })}
          />
          <SourceTile
            gradient="sea"
            icon="images"
            title={t('compose.library')}
            disabled={attach.busy}
            onPress={attach.run}
          />
        </Across>
      ) : (
        <Across wrap>
          {attachments.map((file) => (
            <View key={file.id}>
              <MediaThumbnail
                mediaId={file.id}
                durationMs={file.durationMs}
                label={file.name}
                style={styles.tile}
              />
              <IconButton
                icon="close"
                size={26}
                fill="scrim"
                color="onFill"
                label={t('compose.removeFile', { name: file.name })}
                onPress={() => onRemove(file)}
                style={styles.remove}
              />
            </View>
          ))}
          {attachments.length < POST_MEDIA_MAX && (
            <Tap
              label={t('compose.addMore')}
              disabled={attach.busy}
              onPress={attach.run}
              style={[styles.tile, styles.add]}
            >
              <Icon name="add" size={32} color="violet" />
            </Tap>
          )}
        </Across>
      )}
      <AttachProgress attach={attach} />
    </Down>
  );
}

const useStyles = themed((colors) => ({
  sources: { alignItems: 'stretch' },
  half: { flex: 1 },
  source: {
    flexGrow: 1,
    minHeight: 110,
    padding: 12,
    gap: 6,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { width: 110, height: 110, borderRadius: 14, backgroundColor: colors.panel },
  add: { alignItems: 'center', borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.violet },
  remove: { position: 'absolute', top: -4, right: -4 },
}));
