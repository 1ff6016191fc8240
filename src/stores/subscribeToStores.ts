import type { Unsubscribe } from '../platform/subscription';

interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

export function subscribeToStores(stores: Subscribable[], listener: () => void): Unsubscribe {
  const unsubscribers = stores.map(store => store.subscribe(listener));
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
