import { readAddress } from '@porchlight/core/address';
import { isActive } from '@porchlight/core/permissions';
import { accountsWithAddress } from '@porchlight/core/queries/family';
import { PAID_TIERS } from '@porchlight/core/subscription';
import { DAY } from '@porchlight/core/time';
import { createContext } from '../backend/lib/context.js';
import { getGrantId, saveGrant } from '../backend/models/plans.js';

const DAY_COUNT_MAX = 36_500;
const USAGE = `Usage:
  npm run plans -- grant ADDRESS plus|ultra DAYS
  npm run plans -- end ADDRESS
ADDRESS is the email address or the phone number (with its country code) that the payer signs in with.
Set GCLOUD_PROJECT to the Firebase project id, and GOOGLE_APPLICATION_CREDENTIALS to a service account key file.`;

function connectToProject() {
  if (!process.env.GCLOUD_PROJECT) throw new Error(`GCLOUD_PROJECT is not set.\n${USAGE}`);
  return createContext({});
}

function parseAddress(text) {
  try {
    return readAddress(text).value;
  } catch (cause) {
    throw new Error(`ADDRESS "${text}" is not an email address or an international phone number.`, { cause });
  }
}

async function findAccount({ root }, address) {
  const [account] = await root.list(accountsWithAddress(parseAddress(address)));
  if (!isActive(account)) throw new Error(`No active account has the address "${address}".`);
  return account;
}

async function grantPlan(address, tier, days) {
  const dayCount = Number(days);
  if (!PAID_TIERS.includes(tier))
    throw new Error(`The tier must be ${PAID_TIERS.join(' or ')}; got "${tier}".`);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > DAY_COUNT_MAX) {
    throw new Error(`DAYS must be an integer from 1 to ${DAY_COUNT_MAX}; got "${days}".`);
  }
  const ctx = connectToProject();
  const account = await findAccount(ctx, address);
  const expiresAt = ctx.now + dayCount * DAY;
  await saveGrant(ctx, account.id, { tier, expiresAt });
  return `Granted ${tier} to ${account.address} until ${new Date(expiresAt).toISOString()}.`;
}

async function endPlan(address) {
  const ctx = connectToProject();
  const account = await findAccount(ctx, address);
  const grant = await ctx.root.get(`purchases/${getGrantId(account.id)}`);
  if (!grant || grant.expiresAt <= ctx.now) {
    throw new Error(
      `${account.address} has no granted plan. A store subscription can be ended only in its store.`,
    );
  }
  await saveGrant(ctx, account.id, { tier: grant.tier, expiresAt: ctx.now });
  return `Ended the granted ${grant.tier} plan of ${account.address}.`;
}

/** Runs the command described in `USAGE` and returns its result message. Throws on invalid arguments. */
export async function runPlanCommand([command, ...args]) {
  if (command === 'grant' && args.length === 3) return grantPlan(...args);
  if (command === 'end' && args.length === 1) return endPlan(...args);
  throw new Error(USAGE);
}
