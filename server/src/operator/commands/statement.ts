import { countOf } from '@bluehour/core/count-of';
import { formatMoney } from '@bluehour/core/money';
import { shiftDate } from '@bluehour/core/wall-time';
import type { Command } from 'commander';
import { takingsByNight } from '../../orders/takings';
import { workingNightOf } from '../../venues/schedule';
import { defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { type SaveOptions, saveSheet } from '../sheets/save-sheet';
import { readNight, spanOfNights } from '../values/nights';
import { savingSheet } from './sheet-options';

const HEADINGS = ['venue', 'night', 'orders', 'sales', 'tips', 'refunds', 'net owed', 'currency'];

interface StatementOptions extends SaveOptions {
  from?: string;
  to?: string;
}

export function addStatementCommand(program: Command, desk: Desk): void {
  const summary = 'Write what a venue sold and is owed, night by night';
  const example = 'january.csv --from 2027-01-01 --to 2027-01-31';
  savingSheet(defineVenueCommand(program, 'statement', summary, example), desk)
    .option('--from <date>', 'the first night (default: six nights before the last)', readNight)
    .option('--to <date>', 'the last night (default: tonight)', readNight)
    .action(async (typedVenue: string, path: string, options: StatementOptions) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      const { db, currency, now } = context;
      const { to = workingNightOf(venue, now()), from = shiftDate(to, -6) } = options;
      const nights = await takingsByNight(db, venue.id, spanOfNights(from, to));

      const rows = nights.map(
        ({ night, orders, salesMinor, tipsMinor, refundsMinor, netMinor }) => [
          ...[venue.name, night, orders],
          ...[salesMinor, tipsMinor, refundsMinor, netMinor].map((amountMinor) => ({
            amountMinor,
          })),
          currency.code,
        ],
      );
      await saveSheet(path, [HEADINGS, ...rows], currency, options);
      const owedMinor = nights.reduce((sum, { netMinor }) => sum + netMinor, 0);
      desk.say([
        `${venue.name} is owed ${formatMoney(owedMinor, currency)} for ${from} to ${to}.`,
        `${countOf(nights.length, 'night')} written to ${path}`,
      ]);
    });
}
