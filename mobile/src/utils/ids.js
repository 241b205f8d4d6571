import { getRandomBytes } from 'expo-crypto';
import { ownedId } from '@porchlight/core/ids';

export const newId = (uid) =>
  ownedId(uid, Array.from(getRandomBytes(10), (byte) => byte.toString(16).padStart(2, '0')).join(''));
