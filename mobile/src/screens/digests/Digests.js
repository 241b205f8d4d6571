import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatHeadline } from '@porchlight/core/digest';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Tap from '../../components/Tap';
import { useDigests } from '../../hooks/useDigests';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { dayName } from '../../utils/dates';
import DigestSummary from './DigestSummary';

function DigestCard({ digest }) {
  const navigation = useNavigation();
  return (
    <Tap
      label={`${dayName(digest.periodEnd, useNow())}, ${formatHeadline(digest.sections)}`}
      onPress={() => navigation.navigate('Digest', { digestId: digest.id })}
      style={styles.card}
    >
      <DigestSummary digest={digest} numberOfLines={4} />
    </Tap>
  );
}

const renderDigest = ({ item }) => <DigestCard digest={item} />;

export default function Digests({ navigation }) {
  const feed = useDigests();
  const openSettings = () => navigation.navigate('DigestSettings');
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
