import { useState } from 'react';

import { useOnline } from './useApi';

/** The props of a refresh control. It spins only for a pull, not for each read in the background. */
export function usePullToRefresh(refresh: () => unknown): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    // Offline, a read waits for the connection.
    refreshing: useOnline() && refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}
