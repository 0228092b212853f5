import type { ReactNode } from 'react';
import { useOnline } from '@/hooks/online';
import { failedWith } from '@/services/api';
import { Skeleton, type SkeletonProps } from './Skeleton';
import { StateMessage } from './StateMessage';

export interface NotLoadedProps extends SkeletonProps {
  query: { error: Error | null; refetch(): unknown };
  /** Shown while it loads, in place of the outline of cards. */
  children?: ReactNode;
}

/** Stands in for a query's data until there is some, so that a failed load never looks like an empty list. */
export function NotLoaded({ query, children, ...skeleton }: NotLoadedProps): ReactNode {
  const online = useOnline();
  if (!online) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title="Not saved on this device"
        hint="It will load by itself when you are back online."
      />
    );
  }
  if (!query.error) return children ?? <Skeleton {...skeleton} />;
  if (failedWith(query.error, 'not_found')) {
    return (
      <StateMessage
        icon="help-circle-outline"
        title={query.error.message}
        hint="It may have been removed."
      />
    );
  }
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="That did not load"
      hint={query.error.message}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}
