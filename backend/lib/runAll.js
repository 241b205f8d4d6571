import pMap from 'p-map';

/** Runs the work for every item, a few at a time. One failure stops no other, and all are thrown at the end. */
export const runAll = (items, work) => pMap(items, work, { concurrency: 16, stopOnError: false });
