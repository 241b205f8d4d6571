import { dueInAnyFamily } from './parts/filters.js';

export const mediaHeldBy = (holder) => ({ from: 'media', where: [['holder', '==', holder]] });
export const mediaDue = (now) => dueInAnyFamily('media', 'dueAt', now);
