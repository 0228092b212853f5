import {
  type DayHours,
  type OpeningHours,
  type Weekday,
  WEEKDAYS,
} from '@bluehour/core/opening-hours';
import type { SceneName } from '../../artwork/pictures';
import {
  CELLAR_MENU,
  CLASSICS_MENU,
  LATE_MENU,
  LOUNGE_MENU,
  type MenuContent,
  OPEN_AIR_MENU,
  TAPROOM_MENU,
  TIKI_MENU,
} from './menus';

export interface VenueContent {
  name: string;
  scene: SceneName;
  description: string;
  addressText: string;
  rating: number;
  openingHours: OpeningHours;
  seats?: number;
  menu: MenuContent;
}

function open(first: Weekday, last: Weekday, hours: DayHours): OpeningHours {
  const days = WEEKDAYS.slice(WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last) + 1);
  return Object.fromEntries(days.map((day) => [day, hours]));
}

export const DEMO_TABLE = { label: 'T1', qrCode: 'DEMO1' };

/** It never closes, so that ordering can be tried at any hour. */
export const DEMO_VENUE: VenueContent = {
  name: 'The Lantern Room',
  scene: 'back-bar',
  description:
    'The bar of the old railway hotel has not locked its door since the night trains ran. Three hundred bottles, low amber light and a Negroni that people cross town for.',
  addressText: '1 Station Arcade, Old Town',
  rating: 4.9,
  openingHours: open('mon', 'sun', ['00:00', '00:00']),
  seats: 80,
  menu: LOUNGE_MENU,
};

export const EVENING_VENUE: VenueContent = {
  name: 'Ivory & Ash',
  scene: 'piano',
  description:
    'Velvet curtains, a grand piano and a trio that starts at nine. Come early for a table by the stage, or late for the requests.',
  addressText: '27 Playhouse Street, Theatre Quarter',
  rating: 4.8,
  openingHours: open('mon', 'sun', ['18:00', '02:00']),
  menu: CLASSICS_MENU,
};

export const TINY_VENUE: VenueContent = {
  name: 'The Quiet Door',
  scene: 'speakeasy',
  description:
    'Eight seats behind a tailor’s shop, and one bartender who remembers what you had last time. Ring once. Booking is all but essential.',
  addressText: '9b Needle Lane, Old Town',
  rating: 4.7,
  openingHours: open('tue', 'sun', ['18:00', '01:00']),
  seats: 8,
  menu: CLASSICS_MENU,
};

/** Busiest first. */
export const VENUES: VenueContent[] = [
  DEMO_VENUE,
  {
    name: 'Thirty-One Up',
    scene: 'skyline',
    description:
      'Take the lift to the top and watch the city switch its lights on. Window tables go first, and there are blankets for the deck.',
    addressText: 'Meridian Tower, 200 Exchange Avenue',
    rating: 4.7,
    openingHours: {
      ...open('mon', 'sun', ['16:00', '00:00']),
      ...open('fri', 'sat', ['16:00', '03:00']),
    },
    menu: LATE_MENU,
  },
  {
    name: 'Afterglow',
    scene: 'neon',
    description:
      'Hand-bent neon, cold highballs and a DJ from eleven. The place where the night goes when everywhere else is stacking chairs.',
    addressText: '88 Voltage Row, Warehouse District',
    rating: 4.3,
    openingHours: {
      ...open('mon', 'sun', ['21:00', '04:00']),
      ...open('fri', 'sat', ['21:00', '06:00']),
    },
    menu: LATE_MENU,
  },
  EVENING_VENUE,
  {
    name: 'Café Lumière',
    scene: 'terrace',
    description:
      'Coffee until the shadows lengthen, then spritzes under strings of bulbs, with the best view of the cathedral in town.',
    addressText: '4 Belvedere Steps, Castle Hill',
    rating: 4.6,
    openingHours: { ...open('mon', 'sat', ['08:00', '23:30']), sun: ['10:00', '22:00'] },
    menu: OPEN_AIR_MENU,
  },
  {
    name: 'Copper Kettle Taproom',
    scene: 'taproom',
    description:
      'The beer travels six metres from tank to tap. Long shared tables, a short kitchen menu, and dogs are welcome.',
    addressText: 'Arch 12, Foundry Yard',
    rating: 4.5,
    openingHours: {
      ...open('mon', 'fri', ['15:00', '00:00']),
      ...open('sat', 'sun', ['12:00', '01:00']),
    },
    seats: 120,
    menu: TAPROOM_MENU,
  },
  {
    name: 'The Tipsy Parrot',
    scene: 'tiki',
    description:
      'Bamboo, torchlight and sixty rums. It is always sunset in here, whatever the weather is doing outside.',
    addressText: '53 Spice Wharf, Docklands',
    rating: 4.2,
    openingHours: open('wed', 'sun', ['17:00', '01:30']),
    menu: TIKI_MENU,
  },
  {
    name: 'Slack Water',
    scene: 'harbour',
    description:
      'A deck at the end of the pier, where the boats come in and the lighthouse keeps time. Open for lunch, and again for the sunset.',
    addressText: 'Pier 3, North Quay',
    rating: 4.4,
    openingHours: open('mon', 'sun', [
      ['12:00', '15:00'],
      ['17:30', '23:00'],
    ]),
    menu: OPEN_AIR_MENU,
  },
  {
    name: 'B-Side',
    scene: 'vinyl',
    description:
      'A listening bar with four thousand records and speakers older than the staff. Albums are played from start to finish.',
    addressText: '33 Pressing Street, East End',
    rating: 4.6,
    openingHours: open('tue', 'sat', ['19:00', '02:30']),
    menu: LATE_MENU,
  },
  {
    name: 'Cask & Candle',
    scene: 'wine-cellar',
    description:
      'Twenty-two steps down, in the vaults of a former monastery. Wines from small growers, poured by people who have met them.',
    addressText: '16 Friars’ Passage, Old Town',
    rating: 4.5,
    openingHours: open('mon', 'sat', ['17:00', '00:00']),
    seats: 36,
    menu: CELLAR_MENU,
  },
  {
    name: 'The Glasshouse',
    scene: 'garden',
    description:
      'A palm house and its lawn, lit by lanterns after the park closes. The mint in your glass was growing an hour ago.',
    addressText: 'West Gate, Linden Park',
    rating: 4.1,
    openingHours: open('thu', 'sun', ['14:00', '23:00']),
    menu: OPEN_AIR_MENU,
  },
  TINY_VENUE,
];
