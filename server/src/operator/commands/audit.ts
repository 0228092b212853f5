import { countOf } from '@bluehour/core/count-of';
import type { Command } from 'commander';
import { runAudit } from '../../audit/run-audit';
import { defineCommand } from '../define-command';
import type { Desk } from '../desk';
import { refuse } from '../explain-failure';

export function addAuditCommand(program: Command, desk: Desk): void {
  const summary =
    'Check balances, orders and top-ups against the ledger. Exits with 1 on a finding';
  defineCommand(program, 'audit', summary).action(async () => {
    const messages = (await runAudit(await desk.open())).map(({ message }) => message);
    if (messages.length > 0)
      refuse(`The audit has ${countOf(messages.length, 'finding')}:`, messages);
    desk.say('The audit found nothing: balances, orders and top-ups all agree with the ledger.');
  });
}
