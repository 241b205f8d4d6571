import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isVideoId } from '@porchlight/core/media';
import useSaveMedia from '../../hooks/useSaveMedia';
import { t } from '../../i18n';
import IconButton from '../IconButton';
import { Across } from '../Layout';
import Txt from '../Txt';

const BUTTON_PROPS = { color: 'onFill', fill: null, iconSize: 24 };

/** The viewer's top bar. The progress and result of saving replace the caption. */
export default function LightboxBar({ item, caption, position, isZoomed, onToggleZoom, onClose, children }) {
  const save = useSaveMedia({ inline: true });
  const [savedItemId, setSavedItemId] = useState(null);

  function handleSave() {
    setSavedItemId(item.id);
    save.run({ holder: item.holder, name: item.id });
  }

  const saveStatus = save.busy ? t('viewer.saving') : (save.error ?? t('viewer.saved'));
  const detail = savedItemId === item.id ? saveStatus : caption;

  return (
    <View style={styles.bar}>
      <Across gap={2}>
        <IconButton {...BUTTON_PROPS} icon="close" label={t('common.close')} onPress={onClose} />
        <Txt kind="row" color="onFill" style={styles.position}>
          {position}
        </Txt>
        {!isVideoId(item.id) && (
          <IconButton
            {...BUTTON_PROPS}
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? t('viewer.zoomOut') : t('viewer.zoomIn')}
            onPress={onToggleZoom}
          />
        )}
        <IconButton
          {...BUTTON_PROPS}
          icon="download-outline"
          label={t('viewer.save')}
          disabled={save.busy}
          onPress={handleSave}
        />
        {children}
      </Across>
      <Txt kind="caption" color="onFill" aria-live="polite" numberOfLines={3} style={styles.detail}>
        {detail}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 8 },
  position: { flex: 1, marginLeft: 6 },
  detail: { minHeight: 17, paddingHorizontal: 12 },
});
