import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../components/Header';
import IconButton from '../../components/IconButton';
import Pager from '../../components/Pager';
import Txt from '../../components/Txt';
import useIsForeground from '../../hooks/useIsForeground';
import usePagerIndex from '../../hooks/usePagerIndex';
import { t } from '../../i18n';
import SparkDetails from './SparkDetails';
import SparkVideo from './SparkVideo';
import VideoScreenLayout from './VideoScreenLayout';

const END_THRESHOLD_ITEMS = 3;

/** The vertical pager over a non-empty `feed`, opened at the post `startId`. */
export default function SparkPlayer({ feed, startId, onRecord }) {
  const { docs: sparks, hasMore, loadMore } = feed;
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [index, setIndex] = usePagerIndex(
    sparks,
    Math.max(
      0,
      sparks.findIndex(({ id }) => id === startId),
    ),
  );
  const [isMuted, setIsMuted] = useState(false);

  useEffect(() => {
    if (hasMore && index >= sparks.length - END_THRESHOLD_ITEMS) loadMore();
  }, [hasMore, index, loadMore, sparks.length]);

  // Only the current video and the next have a player; mounting the next one preloads it.
  const renderSpark = (spark, sparkIndex) => (
    <SparkVideo
      spark={spark}
      hasPlayer={sparkIndex === index || sparkIndex === index + 1}
      isActive={sparkIndex === index && isFocused && isForeground}
      isMuted={isMuted}
    />
  );

  const topBar = (
    <>
      <IconButton
        icon="arrow-back"
        color="onFill"
        fill={null}
        iconSize={24}
        label={t('common.back')}
        onPress={goBack}
      />
      <Txt kind="title" role="heading" size={20} color="onFill" style={styles.fill}>
        {t('sparks.title')}
      </Txt>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        color="onFill"
        fill="scrim"
        size={36}
        label={isMuted ? t('sparks.unmute') : t('sparks.mute')}
        onPress={() => setIsMuted(!isMuted)}
      />
      {onRecord && (
        <IconButton
          icon="videocam"
          color="onFill"
          fill="fill"
          size={36}
          label={t('sparks.new')}
          onPress={onRecord}
        />
      )}
    </>
  );

  return (
    <VideoScreenLayout
      topBar={topBar}
      bottomBar={<SparkDetails key={sparks[index].id} spark={sparks[index]} />}
    >
      <Pager
        vertical
        items={sparks}
        index={index}
        onIndex={setIndex}
        renderItem={renderSpark}
        style={styles.fill}
      />
    </VideoScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
