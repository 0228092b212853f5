import type { MenuItem, Ordering } from '@bluehour/core/api/menus';
import type { Sent } from '@bluehour/core/api/routes';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';

/** It stays pending until the menu shows the change, so that a switch never flicks back. */
function useMenuMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['menu'] }),
  });
}

export function useSetAvailability(): UseMutationResult<
  MenuItem,
  Error,
  { id: string; available: boolean }
> {
  const { call } = useSession();
  return useMenuMutation(({ id, available }) =>
    call('PUT /staff/menu-items/:id/availability', { params: { id }, body: { available } }),
  );
}

export function useSetOrdering(): UseMutationResult<
  Ordering,
  Error,
  Sent<'PUT /staff/ordering', 'body'>
> {
  const { call } = useSession();
  return useMenuMutation((body) => call('PUT /staff/ordering', { body }));
}
