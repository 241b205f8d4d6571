import { queryPlaceWatchers, queryPlacesByOwner } from '@porchlight/core/queries/location';
import { useMe } from './useFamily';
import useLive from './useLive';

/** Returns the feed of the signed-in member's saved places. */
export const useSavedPlaces = () => useLive(queryPlacesByOwner(useMe().id));

/** Returns `{ownerId, placeCount}` for each member who has place alerts on the signed-in member. */
export const usePlaceWatchers = () => useLive(queryPlaceWatchers(useMe().id)).docs;
