import { useEffect, useState } from 'react';
import { queryStorageUsage } from '@porchlight/core/queries/subscription';
import { refuseUnless } from '@porchlight/core/refusal';
import { listActivePlans } from '@porchlight/core/subscription';
import { explain } from '../i18n';
import { useEntitlements, useFamily } from './useFamily';
import useLive from './useLive';
import useNow from './useNow';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';

const LOADING = { offers: null, error: null };

/** Returns the family's unexpired plans, highest tier first. */
export const useActivePlans = () => listActivePlans(useFamily()?.plans ?? [], useNow());

/** Returns `{usedBytes, quotaBytes}`. `usedBytes` is undefined until the usage document has loaded. */
export function useStorageUsage() {
  const { doc: usage } = useLive(queryStorageUsage());
  return { usedBytes: usage?.usedBytes, quotaBytes: useEntitlements().storageBytes };
}

async function fetchOffers(billing, isOnline) {
  try {
    refuseUnless(isOnline, 'offline');
    const offers = await billing.getOffers();
    refuseUnless(offers.length > 0, 'storeUnavailable');
    return { offers, error: null };
  } catch (error) {
    return { offers: null, error: explain(error) };
  }
}

/** Loads the store's offers. Returns `{offers, error, reloadOffers}`; `offers` and `error` are both null while loading. */
export function useOffers() {
  const { billing } = useRuntime();
  const isOnline = useOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(LOADING);
  const hasOffers = result.offers !== null;

  useEffect(() => {
    if (hasOffers) return undefined;
    let isCancelled = false;
    fetchOffers(billing, isOnline).then((fetched) => {
      if (!isCancelled) setResult(fetched);
    });
    return () => {
      isCancelled = true;
    };
  }, [attemptCount, billing, hasOffers, isOnline]);

  function reloadOffers() {
    setResult(LOADING);
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, reloadOffers };
}
