export const TITLE_MAX = 200;
export const PLACE_MAX = 300;
export const NOTES_MAX = 5000;

export const DATE_MIN = '1900-01-01';
export const DATE_MAX = '2199-12-31';
