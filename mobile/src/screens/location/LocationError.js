import Notice from '../../components/Notice';
import OpenSettingsButton from '../../components/OpenSettingsButton';

/** Shows the error of a `useLocationTask`, with a link to the system settings if they can resolve it. */
export default function LocationError({ task }) {
  return (
    <Notice text={task.error}>{task.needsSettings && <OpenSettingsButton small look="outline" />}</Notice>
  );
}
