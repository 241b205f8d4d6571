import { timeAt } from '../stored.js';

export const queryStorageUsage = () => ({ doc: 'usage/storage' });

export const queryPurchasesByPayer = (payerId) => ({
  scope: 'root',
  from: 'purchases',
  where: [['payerId', '==', payerId]],
});

export const queryPurchasesDueForCheck = (now) => ({
  scope: 'root',
  from: 'purchases',
  where: [['nextCheckAt', '<=', timeAt(now)]],
  orderBy: [['nextCheckAt', 'asc']],
});
