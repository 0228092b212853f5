import type { LiveTopic } from '@bluehour/core/live-change';
import type { Currency } from '@bluehour/core/money';
import type { Logger } from 'pino';
import type { CardProcessor } from './adapters/card/card-processor';
import type { IdentityProvider } from './adapters/identity/identity-provider';
import type { Mailer } from './adapters/mail/mailer';
import type { MediaStore } from './adapters/media/media-store';
import type { Database } from './db/database';
import type { ServerSettings } from './settings';

/** What changed, and whose open apps should refetch it. */
export interface Announcement {
  topics: LiveTopic[];
  profileId?: string | null;
  staffVenueId?: string;
  menuVenueId?: string;
}

/** What every use case is handed, by the server and by the operator's commands alike. */
export interface Context {
  db: Database;
  log: Logger;
  currency: Currency;
  now(): Date;
  /** Call after the commit. It never fails and never waits. */
  announce(announcement: Announcement): void;
}

/** For use cases that also reach an outside service. */
export interface ServerContext extends Context {
  settings: ServerSettings;
  mailer: Mailer;
  cards: CardProcessor;
  media: MediaStore;
  identityProviders: IdentityProvider[];
}

/** The person behind a request. */
export interface Caller {
  id: string;
  displayName: string;
  staffVenueId: string | null;
  tokenHash: string;
}

export interface StaffCaller extends Caller {
  staffVenueId: string;
}
