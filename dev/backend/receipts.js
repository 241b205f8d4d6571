import { stack } from '../stack/current.js';
import { createStoreClient } from '../storeClient.js';

export const devStore = createStoreClient(stack.urls.server);

/** A receipt checker that accepts only the receipts of the dev server's simulated store. */
export const createReceiptsStandIn = () => ({ verifyReceipt: devStore.verifyReceipt });
