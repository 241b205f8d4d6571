// The stated limit is 50,000. The headroom lets an import of that size fit beside members and placeholder parents.
export const PERSONS_MAX = 60_000;
export const RELATIONS_MAX = 500_000;
export const BIRTH_PARENTS_MAX = 2;
export const ZOOM_MAX = 2.5;
