import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { pickSharePerSharer } from '@porchlight/core/location';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen, { useBottomClearance } from '../../components/Screen';
import Withheld from '../../components/Withheld';
import { useIncomingShares, useOwnShares } from '../../hooks/useLocationShares';
import useRuntime from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { COLUMN } from '../../theme';
import OwnShares from './OwnShares';
import PlaceWatchers from './PlaceWatchers';
import Sharers from './Sharers';
import SharersMap from './SharersMap';

export default function Location({ navigation, route }) {
  const hasMap = Boolean(useRuntime().MapView);
  const bottomClearance = useBottomClearance();
  const own = useOwnShares();
  const { feed, shares, liveShares, serverNow } = useIncomingShares();
  const [focus, setFocus] = useState({ memberId: route.params?.memberId, requestCount: 0 });
  const handleFocus = (memberId) => setFocus({ memberId, requestCount: focus.requestCount + 1 });

  return (
    <Screen wide scroll={false} title={t('location.title')}>
      <SharersMap
        liveShares={pickSharePerSharer([...own.liveShares, ...liveShares], serverNow)}
        serverNow={serverNow}
        focus={focus}
        onFocus={handleFocus}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: 24 + bottomClearance }]}
      >
        <OwnShares liveShares={own.liveShares} />
        <Withheld permission="viewLocation">
          <Sharers
            feed={feed}
            shares={pickSharePerSharer(shares, serverNow)}
            serverNow={serverNow}
            onFocus={hasMap ? handleFocus : undefined}
          />
          <RowGroup label={t('place.alerts')}>
            <Row
              icon="flag"
              color="amber"
              title={t('place.list')}
              detail={t('place.listText')}
              onPress={() => navigation.navigate('SavedPlaces')}
            />
          </RowGroup>
        </Withheld>
        <PlaceWatchers />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', padding: 16, gap: 16 },
});
