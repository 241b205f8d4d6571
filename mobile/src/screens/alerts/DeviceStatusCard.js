import { Linking, Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMe } from '../../hooks/useFamily';
import usePushRegistration from '../../hooks/usePushRegistration';
import useRuntime from '../../hooks/useRuntime';
import { useOnline } from '../../hooks/useSession';
import useTask from '../../hooks/useTask';
import { explain, t } from '../../i18n';

const STATUS_ICONS = {
  checking: { icon: 'notifications-outline', color: 'notice' },
  granted: { icon: 'notifications', color: 'positive' },
  undetermined: { icon: 'notifications-off', color: 'amber' },
  denied: { icon: 'notifications-off', color: 'amber' },
  unsupported: { icon: 'notifications-outline', color: 'notice' },
  failed: { icon: 'warning', color: 'negative' },
};

/** Shows whether this device receives notifications, with the action that fits its status. */
export default function DeviceStatusCard() {
  const { id, familyId } = useMe();
  const { notifier } = useRuntime();
  const isOnline = useOnline();
  const { status, error, requestPermission } = usePushRegistration();
  const permissionTask = useTask(requestPermission);
  const settingsTask = useTask(() => Linking.openSettings());
  const testTask = useTask(() => notifier.send(id, { familyId, body: t('notifications.testBody') }), {
    done: t('notifications.testSent'),
  });

  const actionsByStatus = {
    granted: { title: t('notifications.sendTest'), look: 'outline', task: testTask },
    undetermined: { title: t('notifications.turnOn'), task: permissionTask },
    denied: Platform.OS !== 'web' && { title: t('common.openSettings'), task: settingsTask },
    failed: { title: t('common.tryAgain'), look: 'outline', task: permissionTask },
  };
  const action = isOnline && actionsByStatus[status];

  function getDetail() {
    if (!isOnline) return t('notifications.offline');
    return error ? explain(error) : t(`notifications.statusText.${status}`, { context: Platform.OS });
  }

  return (
    <RowGroup label={t('notifications.device')}>
      <View>
        <Row {...STATUS_ICONS[status]} title={t(`notifications.status.${status}`)} detail={getDetail()} />
        {action && (
          <Button
            small
            title={action.title}
            look={action.look}
            busy={action.task.busy}
            onPress={action.task.run}
            style={styles.action}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: 15, marginBottom: 12 },
});
