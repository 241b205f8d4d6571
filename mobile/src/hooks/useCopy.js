import { setStringAsync } from 'expo-clipboard';
import { refuseUnless } from '@porchlight/core/refusal';
import { t } from '../i18n';
import useTask from './useTask';

export default function useCopy() {
  return useTask(async (text) => refuseUnless(await setStringAsync(text), 'copyFailed'), {
    done: t('common.copied'),
  }).run;
}
