import {
  queryPlacesByOwner,
  querySharesBySharer,
  querySharesByViewer,
} from '@porchlight/core/queries/location';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { DAY } from '@porchlight/core/time';

export const SHARE_PATH = 'locationShares/owner_1';
export const POSITION_PATH = 'locationPositions/owner_1';
export const PLACE_PATH = 'savedPlaces/owner_1';

export const buildShare = (fields) => ({
  sharerId: 'owner',
  viewerIds: ['member', 'removed', 'otherFamily'],
  mode: 'h8',
  status: 'active',
  endsAt: timeAt(Date.now() + DAY),
  ...fields,
});

export const buildPosition = (fields) => ({
  sharerId: 'owner',
  lastLat: 51.5,
  lastLng: -0.12,
  lastAt: timeAt(1000),
  accuracyM: 15,
  receivedAt: SERVER_TIME,
  ...fields,
});

export const buildPlace = (fields) => ({
  ownerId: 'owner',
  watchedMemberId: 'member',
  name: 'School',
  lat: 51.5,
  lng: -0.12,
  radiusM: 100,
  ...fields,
});

const OWNER = ['owner'];
const VIEWER_AND_OWNER = ['member', 'owner'];
const SHARE_ROW = {
  path: SHARE_PATH,
  data: buildShare(),
  change: { status: 'ended' },
  get: VIEWER_AND_OWNER,
  update: OWNER,
};

export default [
  { name: 'location shares, unfiltered', ...SHARE_ROW },
  { name: 'location shares by sharer', ...SHARE_ROW, query: () => querySharesBySharer('owner'), list: OWNER },
  {
    name: 'location shares by viewer',
    ...SHARE_ROW,
    query: () => querySharesByViewer('member'),
    list: ['member'],
  },
  {
    path: POSITION_PATH,
    data: buildPosition(),
    given: { [SHARE_PATH]: buildShare() },
    get: VIEWER_AND_OWNER,
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
  {
    path: PLACE_PATH,
    data: buildPlace(),
    query: () => queryPlacesByOwner('owner'),
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
  {
    path: 'members/owner/placeWatchers/member',
    data: { ownerId: 'member', placeCount: 1 },
    get: OWNER,
    list: OWNER,
  },
];
