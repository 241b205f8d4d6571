import { Linking } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';

/** Shows the error of a `useLocationTask`, with a link to the system settings if they can resolve it. */
export default function LocationError({ task }) {
  const openSettings = useTask(() => Linking.openSettings());
  return (
    <Notice text={task.error}>
      {task.needsSettings && (
        <Button small look="outline" title={t('common.openSettings')} onPress={openSettings.run} />
      )}
    </Notice>
  );
}
