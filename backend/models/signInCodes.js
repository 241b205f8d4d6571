import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Refusal } from '@porchlight/core/refusal';
import { CODE_LENGTH, CODE_MINUTES, CODE_TRIES } from '@porchlight/core/signIn';
import { MINUTE } from '@porchlight/core/time';

const pathOf = (address) => `codes/${hash('sha256', address.value)}`;
const digestOf = (code, salt) => promisify(scrypt)(code, salt, 32);

/** Makes a new code for an address, in place of any earlier one. */
export async function issueCode({ root, now }, address) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const expiresAt = new Date(now + CODE_MINUTES * MINUTE);
  await root.ref(pathOf(address)).set({ salt, digest: await digestOf(code, salt), tries: 0, expiresAt });
  return code;
}

/** Uses up the address's code, or refuses. */
export async function spendCode({ db, root, now }, address, code) {
  const path = pathOf(address);
  // The refusal is thrown afterwards, since throwing inside would undo the count of tries.
  const reason = await db.runTransaction(async (tx) => {
    const issued = await root.get(path, tx);
    if (!issued || issued.expiresAt <= now) return 'codeExpired';
    if (issued.tries >= CODE_TRIES) return 'codeLocked';
    if (!timingSafeEqual(issued.digest, await digestOf(code, issued.salt))) {
      tx.update(root.ref(path), { tries: issued.tries + 1 });
      return 'codeWrong';
    }
    tx.delete(root.ref(path));
    return null;
  });
  if (reason) throw new Refusal(reason);
}
