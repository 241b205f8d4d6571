import { getSharePath } from '@porchlight/core/location';
import {
  queryExpiredShares,
  queryPlacesWithDueCorrection,
  querySharesPastRetention,
} from '@porchlight/core/queries/location';
import { runAll } from '../lib/runAll.js';
import { sendCorrection } from '../models/geofences.js';
import { endShareIfExpired } from '../models/locationShares.js';

export default {
  endExpiredShares: {
    due: queryExpiredShares,
    run: (ctx, shares) => runAll(shares, (share) => endShareIfExpired(ctx, share.id)),
  },
  deleteEndedShares: {
    due: querySharesPastRetention,
    run: (ctx, shares) => runAll(shares, (share) => ctx.family.ref(getSharePath(share.id)).delete()),
  },
  sendPlaceCorrections: {
    due: queryPlacesWithDueCorrection,
    run: (ctx, places) => runAll(places, (place) => sendCorrection(ctx, place.id)),
  },
};
