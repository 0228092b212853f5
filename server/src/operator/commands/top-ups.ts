import type { Command } from 'commander';
import { clearTopUpAlert, failStuckTopUp } from '../../wallet/support-top-ups';
import { defineCommand } from '../define-command';
import type { Desk } from '../desk';

const EXAMPLE_REFERENCE = 'top_5f0c2a7e91b34d68a0c17e42b9';

export function addTopUpCommands(program: Command, desk: Desk): void {
  const topUps = defineCommand(
    program,
    'top-ups',
    'Card top-ups that the audit lists',
    `fail ${EXAMPLE_REFERENCE}`,
  );
  const define = (name: string, summary: string): Command =>
    defineCommand(topUps, name, summary, EXAMPLE_REFERENCE).argument(
      '<reference>',
      'as "audit" and "wallet show" give it',
      (text) => text.trim(),
    );

  define('fail', 'Mark a stuck top-up failed').action(async (reference: string) => {
    desk.say(
      (await failStuckTopUp(await desk.open(), reference))
        ? `${reference} is marked failed. If the processor confirms it later, it is still credited.`
        : `${reference} had already failed, so nothing changed.`,
    );
  });

  define('clear-alert', 'Take an alert that you have dealt with off the audit').action(
    async (reference: string) => {
      const { alert, status } = await clearTopUpAlert(await desk.open(), reference);
      desk.say(alert ? `Cleared from ${reference}: ${alert}` : `${reference} has no alert.`);
      if (status === 'pending')
        desk.say('It is still pending, so the audit may list it again until it is settled.');
    },
  );
}
