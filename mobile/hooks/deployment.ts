import type { Deployment } from '@bluehour/core/api/system';
import { HOUR_MS } from '@bluehour/core/wall-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { KEPT_OFFLINE } from '@/services/account-cache';

export function useDeployment(): UseQueryResult<Deployment> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['deployment'],
    queryFn: () => api.call('GET /config'),
    staleTime: HOUR_MS,
    meta: KEPT_OFFLINE,
  });
}
