import createMediaStore from '@porchlight/mobile/src/services/mediaStore';
import createDeviceMediaStore from './deviceMediaStore';

/** Returns the production client, which lets devices share files, unless `EXPO_PUBLIC_MEDIA_STORE` is "device". */
export default function chooseMediaStore(api) {
  return process.env.EXPO_PUBLIC_MEDIA_STORE === 'device' ? createDeviceMediaStore() : createMediaStore(api);
}
