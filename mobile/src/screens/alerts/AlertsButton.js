import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/IconButton';
import { useUnreadAlerts } from '../../hooks/useAlerts';
import { t } from '../../i18n';

/** The bell: shows the number of unread alerts and opens the inbox. */
export default function AlertsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlerts().docs.length;
  return (
    <IconButton
      icon={unreadCount > 0 ? 'notifications' : 'notifications-outline'}
      badge={unreadCount}
      label={unreadCount > 0 ? t('alerts.titleWithUnread', { count: unreadCount }) : t('alerts.title')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
