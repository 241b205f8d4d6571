import * as z from 'zod';
import { lineField } from './fields.js';
import { parseCoordinates } from './geo.js';

export const PLACE_NAME_MAX = 60;
export const PLACE_RADIUS_MIN_M = 50;
export const PLACE_RADIUS_MAX_M = 1000;
export const PLACES_PER_OWNER_MAX = 100;

export const getPlacePath = (placeId) => `savedPlaces/${placeId}`;

export const radiusField = z.coerce
  .number('radiusNotWhole')
  .int('radiusNotWhole')
  .min(PLACE_RADIUS_MIN_M, 'radiusTooSmall')
  .max(PLACE_RADIUS_MAX_M, 'radiusTooLarge');

export const placeFormSchema = z.object({
  name: lineField(PLACE_NAME_MAX),
  coordinates: z.string().transform(parseCoordinates).refine(Boolean, 'pinRequired'),
  radiusM: radiusField,
  watchedMemberId: z.string().min(1, 'watchedMemberRequired'),
});
