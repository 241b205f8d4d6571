import * as SecureStore from 'expo-secure-store';
import keychain from '../../mobile/src/device/keychain';

const mockItems = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  deleteItemAsync: async (key) => mockItems.delete(key),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key "${key}".`);
    if (Buffer.byteLength(value) > 2048) throw new Error(`The value of "${key}" exceeds 2048 bytes.`);
    mockItems.set(key, value);
  }),
}));

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
const LARGE_VALUE = 'token 👵 '.repeat(600);

beforeEach(() => mockItems.clear());

test('a large value round-trips under a Firebase key', async () => {
  await keychain.setItem(FIREBASE_KEY, LARGE_VALUE);
  expect(await keychain.getItem(FIREBASE_KEY)).toBe(LARGE_VALUE);
});

test('an interrupted write keeps the previous value', async () => {
  await keychain.setItem(FIREBASE_KEY, LARGE_VALUE);
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(keychain.setItem(FIREBASE_KEY, 'x'.repeat(3000))).rejects.toThrow('Interrupted');
  expect(await keychain.getItem(FIREBASE_KEY)).toBe(LARGE_VALUE);
});

test('removeItem deletes every chunk', async () => {
  await keychain.setItem(FIREBASE_KEY, LARGE_VALUE);
  await keychain.setItem(FIREBASE_KEY, 'short');
  await keychain.removeItem(FIREBASE_KEY);
  expect(mockItems.size).toBe(0);
});
