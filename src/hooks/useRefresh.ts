import { useCallback, useState } from 'react';
import { reconnect } from '../redux/start-app';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** For pull to refresh and Retry: restarts the listeners and the queue. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const store = useAppStore();
  const services = useServices();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void reconnect(store, services).then(() => setRefreshing(false));
  }, [services, store]);
  return { refreshing, onRefresh };
}
