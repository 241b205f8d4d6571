import * as z from 'zod';
import { describeIssue, idField } from '@porchlight/core/fields';
import { acceptsSignIn, can, isActive, isAdmin } from '@porchlight/core/permissions';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { replaceLoneSurrogates } from '@porchlight/core/stored';
import { inFamily } from './context.js';
import { checkPace, withinRate } from './rates.js';

// The largest valid request, the merge list of a 50,000-person import, is about 5 MB and 4 levels deep.
const REQUEST_MEGABYTES_MAX = 8;
export const REQUEST_BYTES_MAX = REQUEST_MEGABYTES_MAX * 1e6;
export const REQUEST_DEPTH_MAX = 16;

const envelope = z.object({
  action: z.string().max(100),
  familyId: idField.nullish(),
  input: z.unknown().optional(),
});

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function checkRequestLimits(data) {
  // Depth is checked first, because JSON.stringify overflows the stack on deep nesting.
  refuseUnless(!exceedsDepth(data, REQUEST_DEPTH_MAX), 'badInput');
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  refuseUnless(byteCount <= REQUEST_BYTES_MAX, 'requestTooLarge', { limit: REQUEST_MEGABYTES_MAX });
}

function parse(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { reason, values } = describeIssue(result.error.issues[0]);
  throw new Refusal(reason, values);
}

// Only the server makes an account record, once an address is proven; a bare Firebase sign-up has none.
async function admitAccount(ctx) {
  const account = await ctx.root.get(`accounts/${ctx.uid}`);
  refuseUnless(isActive(account) && acceptsSignIn(account, ctx.authTime), 'signInAgain');
  return { ...ctx, account };
}

// A token can be an hour stale, so membership is read afresh.
async function admitMember(ctx, { access, permission }) {
  const member = await ctx.family?.get(`members/${ctx.uid}`);
  refuseUnless(isActive(member), 'notMember');
  refuseUnless(acceptsSignIn(member, ctx.authTime), 'signInAgain');
  refuseUnless(access === 'member' || isAdmin(member), 'adminOnly');
  refuseUnless(!permission || can(member, permission), 'withheld', { permission });
  return { ...ctx, member };
}

// An agent is not a member. `ctx.family` is the family that owns the ticket or report.
async function authorizeAgent(ctx) {
  const agent = await ctx.root.get(`agents/${ctx.uid}`);
  refuseUnless(agent, 'agentOnly');
  refuseUnless(ctx.family, 'badInput', { field: 'familyId' });
  return { ...(await admitAccount(ctx)), agent };
}

function admit(ctx, action, token, familyId) {
  if (action.access === 'anyone') return ctx;
  refuseUnless(token, 'signInAgain');
  const signedIn = { ...ctx, uid: token.uid, authTime: token.auth_time, isHandoff: Boolean(token.isHandoff) };
  if (action.access === 'account') return admitAccount(signedIn);
  if (action.access === 'agent') return authorizeAgent(inFamily(signedIn, familyId));
  return admitMember(inFamily(signedIn, familyId ?? token.familyId), action);
}

/**
 * Runs one action, after checking what it declares: `access` (anyone, account, agent, member or admin), a `permission`,
 * its `input` schema and a `rate`.
 */
export async function route(actions, base, { data, token, ip }) {
  checkPace(token?.uid ?? ip, base.now);
  checkRequestLimits(data);
  const request = parse(envelope, data);
  refuseUnless(Object.hasOwn(actions, request.action), 'unknownAction');
  const action = actions[request.action];
  const ctx = await admit(base, action, token, request.familyId);
  const input = parse(action.input, replaceLoneSurrogates(request.input ?? {}));
  const run = async () => (await action.run(ctx, input)) ?? null;
  if (!action.rate) return run();
  return withinRate(ctx, `${action.rate.name ?? request.action} ${ctx.uid ?? ip}`, action.rate, run);
}
