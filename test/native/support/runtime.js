import { getCalendars } from 'expo-localization';
import { ALL_PERMISSIONS } from '@porchlight/core/permissions';
import createRuntime from '../../../mobile/src/store';
import memoryApi from './memoryApi';

export const member = (displayName, fields) => ({
  familyId: 'f',
  displayName,
  photoId: null,
  role: 'member',
  householdId: 'home',
  permissions: ALL_PERMISSIONS,
  status: 'active',
  validSince: 0,
  ...fields,
});

const FAMILY = {
  'accounts/ann': {
    address: 'ann@example.com',
    status: 'active',
    familyId: 'f',
    locationStopToken: 'stop-token',
  },
  '': { name: 'The Lamplighters', plans: [] },
  'members/ann': member('Ann', { role: 'admin' }),
  'members/ann/settings/timeZone': { timeZone: getCalendars()[0].timeZone },
  'members/ben': member('Ben'),
  'households/home': { name: 'Home', memberIds: ['ann', 'ben'] },
  'usage/storage': { usedBytes: 0 },
};

/** The app's runtime over in-memory services. Ann, an admin, is signed in unless `uid` says otherwise. */
export function makeRuntime({ documents, uid = 'ann', services } = {}) {
  return createRuntime({
    api: memoryApi({ ...FAMILY, ...documents }, uid),
    mediaStore: {
      upload: jest.fn(async ({ id, bytes }) => ({ id, bytes })),
      usage: async () => ({ usedBytes: 0, quotaBytes: 5e9 }),
      urls: async (files) => ({ urls: files.map(({ name }) => `http://127.0.0.1/${name}`), seconds: 900 }),
    },
    notifier: {
      register: jest.fn(async () => 'granted'),
      unregister: jest.fn(async () => {}),
      send: jest.fn(async () => {}),
      onReceive: () => () => {},
      suppressLink: () => () => {},
    },
    billing: { getOffers: async () => [], currentEntitlement: async () => null },
    settings: { webUrl: 'https://porchlight.example', operatorContact: 'help@porchlight.example' },
    ...services,
  });
}
