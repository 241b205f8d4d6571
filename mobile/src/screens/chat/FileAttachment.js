import { ActivityIndicator, StyleSheet } from 'react-native';
import { getMessagePath } from '@porchlight/core/chat';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useOpenDocument } from '../../hooks/useSaveMedia';
import { t } from '../../i18n';
import { useColors } from '../../theme';
import { formatStorageSize } from '../../utils/format';

const formatFileSize = (byteCount) =>
  byteCount < 1e6 ? t('chat.kilobytes', { size: Math.ceil(byteCount / 1e3) }) : formatStorageSize(byteCount);

export default function FileAttachment({ message, color, onLongPress }) {
  const colors = useColors();
  const openDocument = useOpenDocument();
  const name = message.media.name || t('chat.kind.file');
  const size = formatFileSize(message.media.bytes);
  return (
    <Tap
      label={t('chat.openFile', { name, size })}
      disabled={openDocument.busy || Boolean(message.parcelId)}
      onPress={() =>
        openDocument.run({ holder: getMessagePath(message), name: message.mediaId, saveAs: name })
      }
      onLongPress={onLongPress}
      style={styles.file}
    >
      <IconTile icon="document-text" color={color} size={40} />
      <Down grow gap={0}>
        <Txt weight="600" color={color} numberOfLines={2}>
          {name}
        </Txt>
        <Txt size={12} color={color}>
          {size}
        </Txt>
      </Down>
      {openDocument.busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name="download-outline" color={color} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingTop: 10 },
});
