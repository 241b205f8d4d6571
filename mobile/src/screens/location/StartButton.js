import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import LocationError from './LocationError';

/** Runs a `useLocationTask` that starts a share, and explains why it cannot. */
export default function StartButton({ task, title = t('location.start'), disabled, onPress = task.run }) {
  const isOnline = useOnline();
  return (
    <>
      {isOnline ? (
        <LocationError task={task} />
      ) : (
        <Notice tone="warning" icon="cloud-offline" text={t('refusal.offline')} />
      )}
      <Button
        icon="navigate"
        title={title}
        busy={task.busy}
        disabled={disabled || !isOnline}
        onPress={onPress}
      />
    </>
  );
}
