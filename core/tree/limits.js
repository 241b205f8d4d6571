export const PERSONS_MAX = 50_000;
export const RELATIONS_MAX = 500_000;
export const BIRTH_PARENTS_MAX = 2;
export const ZOOM_MAX = 2.5;
