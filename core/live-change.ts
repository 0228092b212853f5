export const LIVE_CHANGE_EVENT = 'changed';

/** Sent by the app with a venue's id (or null), to hear of changes to that venue's menu. */
export const WATCH_MENU_EVENT = 'watch-menu';

/** A reason to refetch. It carries no data, so the API's access rules stay the only ones. */
export interface LiveChange {
  topics: LiveTopic[];
}

export type LiveTopic = 'orders' | 'reservations' | 'wallet' | 'menu' | 'notices';
