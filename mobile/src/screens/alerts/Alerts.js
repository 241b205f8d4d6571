import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useInbox, useUnreadAlerts } from '../../hooks/useAlerts';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { markAlertsRead } from '../../store/alerts';
import alertIcons from './alertIcons';
import AlertRow from './AlertRow';

const FILTERS = ['all', 'unread'];

const renderAlert = ({ item }) => <AlertRow alert={item} />;

export default function Alerts({ navigation }) {
  const [filter, setFilter] = useState('all');
  const feeds = { all: useInbox(), unread: useUnreadAlerts() };
  const markRead = useThunk(markAlertsRead).run;
  const unreadAlerts = feeds.unread.docs;

  const listHeader = (
    <Down gap={8} style={styles.listHeader}>
      <RowGroup>
        <Row
          {...alertIcons.digest}
          title={t('alerts.digests')}
          detail={t('alerts.digestsText')}
          onPress={() => navigation.navigate('Digests')}
        />
      </RowGroup>
      <Across wrap style={styles.toolbar}>
        <ChipGroup
          label={t('alerts.filter')}
          options={FILTERS.map((value) => ({ value, text: t(`alerts.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {unreadAlerts.length > 0 && (
          <Button small look="quiet" title={t('alerts.markAllRead')} onPress={() => markRead(unreadAlerts)} />
        )}
      </Across>
    </Down>
  );

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('notifications.open')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen scroll={false} title={t('alerts.title')} actions={settingsButton}>
      <FeedList
        feed={feeds[filter]}
        renderItem={renderAlert}
        ListHeaderComponent={listHeader}
        empty={
          <EmptyState
            icon="notifications"
            title={t(`alerts.empty.${filter}`)}
            text={t(`alerts.emptyText.${filter}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 8 },
  toolbar: { justifyContent: 'space-between', rowGap: 0 },
});
