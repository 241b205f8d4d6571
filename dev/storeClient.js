import { Refusal } from '@porchlight/core/refusal';

/** Returns a client for the simulated app store that the dev server at `serverUrl` hosts. */
export function createStoreClient(serverUrl) {
  async function sendRequest(path, body) {
    const response = await fetch(`${serverUrl}/store/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }).catch(() => Promise.reject(new Refusal('storeUnreachable')));
    const { refusal, result } = await response.json();
    if (refusal) throw new Refusal(refusal);
    return result;
  }

  return {
    getOffers: (accountId) => sendRequest('offers', { accountId }),
    purchaseTier: (accountId, tierId, period) => sendRequest('purchase', { accountId, tierId, period }),
    getEntitlement: (accountId) => sendRequest('entitlement', { accountId }),
    verifyReceipt: (receipt) => sendRequest('verification', { receipt }),
    /** `event` is a key of `STORE_EVENTS` in server/simulatedStore.js. */
    applyEvent: (accountId, event) => sendRequest('event', { accountId, event }),
  };
}
