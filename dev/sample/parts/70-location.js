import { getHouseholdChannelId } from '@porchlight/core/chat';
import { getPositionPath } from '@porchlight/core/location';
import { getPlacePath } from '@porchlight/core/places';
import { MINUTE } from '@porchlight/core/time';
import { sendMessageAs } from '../../chatDriver.js';

const SHARES = [
  {
    sharer: 'ada',
    viewers: ['elena', 'david'],
    mode: 'always',
    lat: 51.4585,
    lng: -2.6021,
    accuracyM: 25,
    ageMinutes: 4,
  },
  {
    sharer: 'miguel',
    viewers: ['elena', 'rosa', 'tomas'],
    mode: 'always',
    lat: 51.4502,
    lng: -2.6165,
    accuracyM: 80,
    ageMinutes: 8,
  },
  {
    sharer: 'david',
    channelId: getHouseholdChannelId('harbour'),
    mode: 'h8',
    lat: 51.4478,
    lng: -2.5871,
    accuracyM: 12,
    ageMinutes: 0,
  },
];

const PLACES = [
  { owner: 'elena', watched: 'ada', name: 'School', lat: 51.4587, lng: -2.6025, radiusM: 200 },
  { owner: 'rosa', watched: 'miguel', name: 'The allotment', lat: 51.4441, lng: -2.6232, radiusM: 200 },
];

/** Starts a share with `viewers`, or with the members of `channelId` as a message in that chat. */
async function startShare(people, { sharer, mode, viewers, channelId }) {
  if (!channelId) {
    return people[sharer].act('location.start', { mode, viewerIds: viewers.map((key) => people[key].uid) });
  }
  const share = await people[sharer].act('location.startInChannel', { mode, channelId });
  await sendMessageAs(people[sharer], channelId, { locationShareId: share.id });
  return share;
}

export default async function seedLocation({ ctx: { family, now }, people }) {
  for (const { lat, lng, accuracyM, ageMinutes, ...options } of SHARES) {
    const share = await startShare(people, options);
    const lastAt = new Date(now - ageMinutes * MINUTE);
    await family
      .ref(getPositionPath(share.id))
      .set({ sharerId: share.sharerId, lastLat: lat, lastLng: lng, accuracyM, lastAt, receivedAt: lastAt });
  }
  for (const { owner, watched, ...place } of PLACES) {
    await family
      .ref(getPlacePath(people[owner].newId()))
      .set({ ownerId: people[owner].uid, watchedMemberId: people[watched].uid, ...place });
  }
}
