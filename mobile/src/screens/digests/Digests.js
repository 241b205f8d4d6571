import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useDigests } from '../../hooks/useDigests';
import { t } from '../../i18n';
import DigestSummary from './DigestSummary';

export default function Digests({ navigation }) {
  const feed = useDigests();
  const openSettings = () => navigation.navigate('DigestSettings');
  const renderDigest = ({ item }) => (
    <View style={styles.card}>
      <DigestSummary digest={item} onPress={() => navigation.navigate('Digest', { digestId: item.id })} />
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={t('digests.title')}
      actions={<IconButton icon="options-outline" label={t('digestSettings.title')} onPress={openSettings} />}
    >
      <FeedList
        feed={feed}
        renderItem={renderDigest}
        empty={
          <EmptyState
            icon="newspaper"
            color="amber"
            title={t('digests.empty')}
            text={t('digests.emptyText')}
            action={{ title: t('digests.emptyAction'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 16 },
});
