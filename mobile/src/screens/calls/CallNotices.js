import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import OpenSettingsButton from '../../components/OpenSettingsButton';
import { explain, t } from '../../i18n';

/** Problems that do not end the call: an unusable camera, or a peer that needs a relay when none is configured. */
export default function CallNotices({ session: { media, peers, iceConfiguration, controls } }) {
  const { cameraError } = media;
  const hasUnreachablePeer = Object.values(peers).some(({ status }) => status === 'unreachable');
  return (
    <>
      {hasUnreachablePeer && iceConfiguration.iceServers.length === 0 && (
        <Notice tone="warning" text={t('call.noRelay')} style={styles.notice} />
      )}
      {cameraError && (
        <Notice tone="info" icon="videocam-off" text={explain(cameraError)} style={styles.notice}>
          {cameraError.reason === 'callCameraDenied' && <OpenSettingsButton small look="quiet" />}
          <Button small look="quiet" title={t('call.dismissNotice')} onPress={controls.clearCameraError} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: 8, marginTop: 8 } });
