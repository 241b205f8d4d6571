import { Linking, Platform } from 'react-native';
import AttachProgress from '../../components/AttachProgress';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';

// A web page cannot link to the browser's site settings.
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export default function CameraUnavailable({ isDenied, attach, onPickVideo, onRetry }) {
  const openSettings = useTask(() => Linking.openSettings());
  const deniedText = CAN_OPEN_SETTINGS ? t('sparkCamera.deniedText') : t('sparkCamera.deniedTextInBrowser');
  return (
    <Screen glow title={t('sparks.new')}>
      <EmptyState
        icon="videocam-off"
        color="amber"
        title={isDenied ? t('sparkCamera.denied') : t('sparkCamera.unavailable')}
        text={isDenied ? deniedText : t('sparkCamera.unavailableText')}
        action={
          isDenied && CAN_OPEN_SETTINGS && { title: t('common.openSettings'), onPress: openSettings.run }
        }
      />
      <AttachProgress attach={attach} />
      <Button look="outline" icon="refresh" title={t('common.tryAgain')} onPress={onRetry} />
      <Button
        look="outline"
        icon="images"
        title={t('sparkCamera.library')}
        busy={attach.busy}
        onPress={onPickVideo}
      />
    </Screen>
  );
}
