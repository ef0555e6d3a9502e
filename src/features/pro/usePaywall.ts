import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { billing } from '../../device/billing';
import type { Offer } from '../../device/billing/types';
import type { StoreResult } from './ownership';
import { useOnline } from './useOnline';

interface Paywall {
  /** Null while they load; empty when the store gave none. */
  readonly offers: readonly Offer[] | null;
  readonly result: StoreResult | null;
  readonly isDisabled: boolean;
  readonly loadOffers: () => void;
  readonly attempt: (action: () => Promise<StoreResult>) => void;
}

/** For taps alone: nothing opens the paywall by itself. */
export function openPaywall(): void {
  router.navigate('/pro');
}

export function usePaywall(): Paywall {
  const isOnline = useOnline();
  const [offers, setOffers] = useState<Paywall['offers']>(null);
  const [result, setResult] = useState<StoreResult | null>(null);
  const [isBusy, setBusy] = useState(false);

  const loadOffers = useCallback(() => {
    setOffers(null);
    billing.getProducts().then(setOffers, () => setOffers([]));
  }, []);

  useEffect(() => {
    if (isOnline) loadOffers();
  }, [isOnline, loadOffers]);

  useEffect(() => {
    if (result === 'unlocked') router.dismissTo('/');
  }, [result]);

  return {
    offers,
    result: isOnline ? result : 'offline',
    isDisabled: isBusy || !isOnline,
    loadOffers,
    async attempt(action) {
      setBusy(true);
      setResult(null);
      setResult(await action());
      setBusy(false);
    },
  };
}
