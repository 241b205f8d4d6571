import * as z from 'zod';
import { readAddress } from '@porchlight/core/address';
import { refuseUnless } from '@porchlight/core/refusal';
import { CODE_MINUTES, addressField, codeField, passwordField, regionField } from '@porchlight/core/signIn';
import { inFamily } from '../lib/context.js';
import { deliver } from '../lib/deliver.js';
import { withinRate } from '../lib/rates.js';
import { accountFor } from '../models/accounts.js';
import { endSharesByMember } from '../models/locationShares.js';
import { deleteMemberPushTokens } from '../models/pushTokens.js';
import { issueCode, spendCode } from '../models/signInCodes.js';

const CODES_TO_ONE_ADDRESS = { limit: 5, minutes: 60 };
const GUESSES_AT_ONE_ADDRESS = { limit: 25, minutes: 24 * 60, failuresOnly: true };

// Firebase then signs out the account's other devices, which could no longer end their shares or their pushes.
async function setPassword(ctx, uid, password) {
  const { familyId } = await ctx.root.get(`accounts/${uid}`);
  if (familyId) {
    await endSharesByMember(inFamily(ctx, familyId), uid);
    await deleteMemberPushTokens(inFamily(ctx, familyId), uid);
  }
  await ctx.auth.updateUser(uid, { password });
}

export default {
  // This never looks the address up, so neither its reply nor its timing says whether the address is known.
  'signIn.sendCode': {
    access: 'anyone',
    input: z.object({ address: addressField, region: regionField }),
    rate: { limit: 100, minutes: 60 },
    run(ctx, input) {
      const address = readAddress(input.address, input.region);
      return withinRate(ctx, `codes to ${address.value}`, CODES_TO_ONE_ADDRESS, async () => {
        const code = await issueCode(ctx, address);
        await deliver(ctx, address, {
          subject: 'Your Porchlight code',
          text: `${code} is your Porchlight code. It works once, for ${CODE_MINUTES} minutes. Don't share it with anyone.`,
        });
        return { address: address.value };
      });
    },
  },

  'signIn.checkCode': {
    access: 'anyone',
    input: z.object({
      address: addressField,
      region: regionField,
      code: codeField,
      newPassword: passwordField.nullish(),
    }),
    rate: { limit: 100, minutes: 60, failuresOnly: true },
    async run(ctx, { code, newPassword, ...input }) {
      const address = readAddress(input.address, input.region);
      refuseUnless(!newPassword || address.kind === 'email', 'passwordNeedsEmail');
      await withinRate(ctx, `guesses at ${address.value}`, GUESSES_AT_ONE_ADDRESS, () =>
        spendCode(ctx, address, code),
      );
      const uid = await accountFor(ctx, address);
      if (newPassword) await setPassword(ctx, uid, newPassword);
      return { token: await ctx.auth.createCustomToken(uid) };
    },
  },
};
