import { accountsWithAddress } from '@porchlight/core/queries/family';
import { accountFor } from './accounts.js';

/** Grants the agent role to the account of `email`, creating the account if needed. Returns its uid. */
export async function grantAgentRole(ctx, { email, displayName }) {
  const uid = await accountFor(ctx, { kind: 'email', value: email });
  await ctx.root.ref(`agents/${uid}`).set({ displayName, grantedAt: new Date(ctx.now) });
  return uid;
}

/** Throws if no agent has the address `email`. */
export async function revokeAgentRole({ root }, email) {
  const [account] = await root.list(accountsWithAddress(email));
  const agent = account && (await root.get(`agents/${account.id}`));
  if (!agent) throw new Error(`No agent has the email address "${email}".`);
  await root.ref(`agents/${agent.id}`).delete();
}
