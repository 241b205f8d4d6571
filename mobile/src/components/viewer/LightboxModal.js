import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { isVideoId } from '@porchlight/core/media';
import usePagerIndex from '../../hooks/usePagerIndex';
import { t } from '../../i18n';
import { themed } from '../../theme';
import Pager from '../Pager';
import Picture from '../Picture';
import ScreenModal from '../ScreenModal';
import StoredVideo from '../StoredVideo';
import LightboxBar from './LightboxBar';
import ZoomableView from './ZoomableView';

const END_THRESHOLD_ITEMS = 5;

export default function LightboxModal({
  items,
  start = 0,
  totalCount = items.length,
  getCaption = (item) => item.caption,
  renderActions,
  onEndReached,
  onClose,
}) {
  const styles = useStyles();
  const [index, setIndex] = usePagerIndex(items, start);
  const [zoomedId, setZoomedId] = useState(null);
  const currentItem = items[index];

  useEffect(() => {
    if (!currentItem) onClose();
  }, [currentItem, onClose]);

  if (!currentItem) return null;

  const isZoomed = zoomedId === currentItem.id;
  const formatPosition = (itemIndex) => t('picture.position', { number: itemIndex + 1, count: totalCount });

  function handleIndexChange(nextIndex) {
    setIndex(nextIndex);
    setZoomedId(null);
    if (nextIndex >= items.length - END_THRESHOLD_ITEMS) onEndReached?.();
  }

  function renderItem({ id, holder }, itemIndex) {
    const label = formatPosition(itemIndex);
    const picture = <Picture full fit="contain" holder={holder} id={id} label={label} style={styles.fill} />;
    if (!isVideoId(id)) {
      return (
        <ZoomableView isZoomed={zoomedId === id} onZoomChange={(zoomed) => setZoomedId(zoomed ? id : null)}>
          {picture}
        </ZoomableView>
      );
    }
    if (itemIndex !== index) return picture;
    return (
      <StoredVideo isPlaying hasControls holder={holder} mediaId={id} label={label} style={styles.fill} />
    );
  }

  // A Modal is a separate native window, so it needs its own gesture root and safe area provider.
  return (
    <ScreenModal aria-label={t('picture.viewer')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <LightboxBar
              item={currentItem}
              caption={getCaption(currentItem)}
              position={formatPosition(index)}
              isZoomed={isZoomed}
              onToggleZoom={() => setZoomedId(isZoomed ? null : currentItem.id)}
              onClose={onClose}
            >
              {renderActions?.(currentItem)}
            </LightboxBar>
            <Pager
              items={items}
              index={index}
              onIndex={handleIndexChange}
              scrollEnabled={!isZoomed}
              renderItem={renderItem}
              style={styles.fill}
            />
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.black },
  fill: { flex: 1 },
}));
