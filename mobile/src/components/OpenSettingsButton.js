import { Linking, Platform } from 'react-native';
import useTask from '../hooks/useTask';
import { t } from '../i18n';
import Button from './Button';

/** Opens the app's page in the system settings. Renders nothing in a browser, which cannot link to its settings. */
export default function OpenSettingsButton(buttonProps) {
  const openSettings = useTask(() => Linking.openSettings());
  if (Platform.OS === 'web') return null;
  return <Button title={t('common.openSettings')} onPress={openSettings.run} {...buttonProps} />;
}
