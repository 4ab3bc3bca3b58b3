import { useQuery } from '@tanstack/react-query';

import { useAccount } from './accounts/useAccount';
import type { PermissionName, PermissionState } from '../services/device/contracts';
import { permissionOf } from '../services/device/permissions';

/** Read again whenever the app comes back, as it does from the system's settings. */
export function usePermission(name: PermissionName): {
  state: PermissionState | undefined;
  request(): Promise<PermissionState>;
} {
  const { queries } = useAccount();
  const queryKey = ['device', name];
  const { data } = useQuery({ queryKey, queryFn: () => permissionOf[name].status(), networkMode: 'always' });
  return {
    state: data,
    async request() {
      const state = await permissionOf[name].request();
      queries.setQueryData(queryKey, state);
      void queries.invalidateQueries({ queryKey: ['device'] });
      return state;
    },
  };
}
