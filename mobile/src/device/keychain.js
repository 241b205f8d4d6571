import * as SecureStore from 'expo-secure-store';

// The default is unreadable while the phone is locked, and a background task would then look signed out.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Older iOS refuses values over about 2 KB.
const inPieces = (value) => value.match(/[^]{1,500}/gu) ?? [];

// Firebase's keys hold colons and brackets, which SecureStore refuses.
const safe = (key) => key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);

const pieceKeys = async (key) => JSON.parse((await SecureStore.getItemAsync(safe(key), OPTIONS)) ?? '[]');
const forget = (keys) => Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));

/** The phone's secure storage, in the shape that Firebase Auth asks for. */
export default {
  async getItem(key) {
    const pieces = await Promise.all(
      (await pieceKeys(key)).map((each) => SecureStore.getItemAsync(each, OPTIONS)),
    );
    return pieces.length > 0 ? pieces.join('') : null;
  },

  // New pieces go beside the old and the list switches last, so a killed app leaves one whole value.
  async setItem(key, value) {
    const old = await pieceKeys(key);
    const side = old[0]?.endsWith('.a0') ? 'b' : 'a';
    const pieces = inPieces(value);
    const keys = pieces.map((_, index) => `${safe(key)}.${side}${index}`);
    await Promise.all(keys.map((each, index) => SecureStore.setItemAsync(each, pieces[index], OPTIONS)));
    await SecureStore.setItemAsync(safe(key), JSON.stringify(keys), OPTIONS);
    await forget(old);
  },

  async removeItem(key) {
    const old = await pieceKeys(key);
    await forget([safe(key)]);
    await forget(old);
  },
};
