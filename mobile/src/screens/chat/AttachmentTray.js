import { ScrollView, StyleSheet, View } from 'react-native';
import { mediaTypeOf } from '@porchlight/core/media';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import MediaThumbnail from '../../components/MediaThumbnail';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed } from '../../theme';

const ICONS_BY_TYPE = { file: 'document-text', audio: 'mic' };

function DraftAttachment({ attachment, onRemove }) {
  const styles = useStyles();
  const type = mediaTypeOf(attachment.id);
  const icon = ICONS_BY_TYPE[type];
  const name = attachment.name ?? t(`chat.kind.${type}`);
  return (
    <View style={[styles.tile, icon && styles.wideTile]}>
      {icon ? (
        <>
          <Icon name={icon} size={24} color="violet" />
          <Txt size={12} weight="600" numberOfLines={1}>
            {name}
          </Txt>
        </>
      ) : (
        <MediaThumbnail mediaId={attachment.id} style={StyleSheet.absoluteFill} />
      )}
      <IconButton
        icon="close"
        size={24}
        fill="scrim"
        color="onFill"
        label={t('chat.removeAttachment', { name })}
        onPress={() => onRemove(attachment)}
        style={styles.remove}
      />
    </View>
  );
}

/** The draft's attachments, shown above the text input until they are sent. */
export default function AttachmentTray({ attachments, onRemove }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tray}>
      {attachments.map((attachment) => (
        <DraftAttachment key={attachment.id} attachment={attachment} onRemove={onRemove} />
      ))}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  tray: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  tile: {
    width: 80,
    height: 80,
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  wideTile: { width: 140 },
  remove: { position: 'absolute', top: -6, right: -6 },
}));
