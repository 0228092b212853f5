import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Camera, type PermissionResponse } from 'expo-camera';

/** `blocked` is a refusal that only the system's settings can undo. */
type CameraAccess = 'granted' | 'denied' | 'blocked';

const queryKey = ['camera-access'];

function toAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

async function readAccess(): Promise<CameraAccess> {
  // Some browsers cannot tell without asking.
  const current = await Camera.getCameraPermissionsAsync().catch(() => null);
  return toAccess(
    current && current.status !== 'undetermined'
      ? current
      : await Camera.requestCameraPermissionsAsync(),
  );
}

/** Asks on first use, and looks again when the app comes back, as it does from Settings. */
export function useCameraAccess(): { access: CameraAccess | undefined; ask(): void } {
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey,
    queryFn: readAccess,
    networkMode: 'always',
    staleTime: ({ state }) => (state.data === 'granted' ? Infinity : 0),
  });
  return {
    access,
    ask: async () =>
      queryClient.setQueryData(queryKey, toAccess(await Camera.requestCameraPermissionsAsync())),
  };
}
