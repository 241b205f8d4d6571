import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@porchlight/core/refusal';
import { logFailure } from '../utils/log';

// Raising this needs a migration here, and a test that opens what the earlier format saved.
const FORMAT = 1;

// What cannot be read is left where it is, since a later release may have written it.
function unpack(text, isValid) {
  if (text === null) return null;
  try {
    const { format, value } = JSON.parse(text);
    if (format !== FORMAT || !isValid(value)) throw new Error(`Not a value of format ${FORMAT}.`);
    return value;
  } catch (error) {
    logFailure('Reading a saved value')(error);
    return null;
  }
}

async function keysWhere(test) {
  return (await AsyncStorage.getAllKeys()).filter(test);
}

/** Returns the distinct owners that have a stored value of one of `kinds`. */
export async function listStorageOwners(kinds) {
  const keys = await keysWhere((key) => key.startsWith('porchlight/') && kinds.includes(key.split('/')[2]));
  return [...new Set(keys.map((key) => key.split('/')[1]))];
}

/** Deletes every stored value of `owner`. */
export async function clearStoredValues(owner) {
  await AsyncStorage.multiRemove(await keysWhere((key) => key.startsWith(`porchlight/${owner}/`)));
}

/** One kind of value that one owner (an account, or the device) keeps in AsyncStorage. */
export default function openDrawer(owner, kind, isValid = () => true) {
  const prefix = `porchlight/${owner}/${kind}/`;
  const keys = () => keysWhere((key) => key.startsWith(prefix));
  const write = (name, value) =>
    AsyncStorage.setItem(prefix + name, JSON.stringify({ format: FORMAT, value }));

  return {
    names: async () => (await keys()).map((key) => key.slice(prefix.length)),
    read: async (name) => unpack(await AsyncStorage.getItem(prefix + name), isValid),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
    clear: async () => AsyncStorage.multiRemove(await keys()),
    write,

    /** For what exists nowhere else. On a full device, the cache makes way for it. */
    async keep(name, value) {
      const makeRoomAndWrite = async () => {
        await AsyncStorage.multiRemove(await keysWhere((key) => key.split('/')[2] === 'cache'));
        await write(name, value);
      };
      await write(name, value)
        .catch(makeRoomAndWrite)
        .catch((error) => Promise.reject(new Refusal('deviceFull', { cause: error.message })));
    },
  };
}
