import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStoreClient } from '../storeClient';
import stack from './stack';

/** `Billing` over the dev server's simulated store. The signed-in uid serves as the store account. */
export default function createBillingStandIn(api) {
  const store = createStoreClient(stack.urls.server);
  const getStorageKey = async () => `dev-store/${await api.auth.uid()}`;

  async function cacheEntitlement(entitlement) {
    await AsyncStorage.setItem(await getStorageKey(), JSON.stringify(entitlement));
    return entitlement;
  }

  return {
    getOffers: async () => store.getOffers(await api.auth.uid()),
    purchase: async (tierId, period) =>
      cacheEntitlement(await store.purchaseTier(await api.auth.uid(), tierId, period)),
    restore: async () => cacheEntitlement(await store.getEntitlement(await api.auth.uid())),
    currentEntitlement: async () => JSON.parse(await AsyncStorage.getItem(await getStorageKey())),
  };
}
