import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { audienceKeyFor } from '@porchlight/core/audience';
import { ownedId } from '@porchlight/core/ids';
import { CONTENT_TYPES, mediaId } from '@porchlight/core/media';
import { createContext } from '../backend/lib/context.js';
import { route } from '../backend/lib/router.js';
import { accountFor } from '../backend/models/accounts.js';
import actions from '../backend/routes/index.js';
import { expectSuccess } from '../backend/services/settings.js';
import { createStandIns } from './backend/standIns.js';
import { EMULATOR_HOSTS, LOOPBACK_ONLY } from './stack/current.js';

// Drives the backend's own code from this process, against the running emulators. Seeds and tests both use it.
Object.assign(process.env, LOOPBACK_ONLY, EMULATOR_HOSTS);

export const PASSWORD = 'porchlight';

/** What the server works with: `db`, `auth`, `root` and, given a `familyId`, `family`. */
export const serverContext = ({ services, ...options } = {}) =>
  createContext({ ...createStandIns(), ...services }, options);

/** Someone with a proven email and a password, in no family yet. */
export async function createPerson(name, email = `${randomUUID()}@example.com`) {
  const ctx = serverContext();
  const uid = await accountFor(ctx, { kind: 'email', value: email });
  await ctx.auth.updateUser(uid, { password: PASSWORD });
  const person = {
    uid,
    name,
    email,
    familyId: null,
    authTime: Math.floor(ctx.now / 1000),
    newId: () => ownedId(uid, randomUUID()),
    /** Runs an action through the router. `now` and `services` replace the clock and single stand-ins. */
    act: (action, input, { familyId = person.familyId, ...options } = {}) =>
      route(actions, serverContext(options), {
        data: { action, input, familyId },
        token: { uid, auth_time: person.authTime },
        ip: uid,
      }),
  };
  return person;
}

export async function joinFamily(admin, person) {
  const { code } = await admin.act('invite.create');
  return Object.assign(person, await person.act('invite.redeem', { code, displayName: person.name }));
}

/** Stores a file under a holder as the app would, and gives its id. A photo gets its thumbnail. */
export async function uploadAs(person, holder, content, { type = 'image', thumb, ...details } = {}) {
  const id = mediaId(person.newId(), type);
  const small = thumb ?? (type === 'image' ? await sharp(content).resize(480).jpeg().toBuffer() : null);
  const file = {
    id,
    holder,
    contentType: CONTENT_TYPES[type][0],
    bytes: content.length,
    thumbBytes: small?.length,
    ...details,
  };
  for (const { name, url, headers } of (await person.act('media.reserve', file)).uploads) {
    expectSuccess(
      'object store',
      await fetch(url, { method: 'PUT', headers, body: name === id ? content : small }),
    );
  }
  await person.act('media.confirm', { id });
  return id;
}

/** Writes a post, with its receipt, as the app would. Gives its id, path and media ids. */
export async function postAs(
  person,
  { text = '', audience = 'everyone', photos = [], createdAt = Date.now() },
) {
  const { family } = serverContext({ familyId: person.familyId });
  const id = person.newId();
  const path = `posts/${id}`;
  const mediaIds = [];
  for (const photo of photos) mediaIds.push(await uploadAs(person, path, photo));
  const audienceKey = audienceKeyFor(audience, await family.get(`members/${person.uid}`));
  await family.ref(`members/${person.uid}/receipts/${id}`).set({ at: new Date(createdAt) });
  await family.ref(path).set({
    authorId: person.uid,
    kind: 'post',
    text,
    mediaIds,
    audience,
    audienceKey,
    createdAt: new Date(createdAt),
  });
  return { id, path, mediaIds };
}
