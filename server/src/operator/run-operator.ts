import { Command, CommanderError } from 'commander';
import { addAuditCommand } from './commands/audit';
import { addHoursCommands } from './commands/hours';
import { addMenuCommands } from './commands/menu';
import { addStaffCommands } from './commands/staff';
import { addStatementCommand } from './commands/statement';
import { addTableCommands } from './commands/tables';
import { addTopUpCommands } from './commands/top-ups';
import { addVenueCommands } from './commands/venues';
import { addWalletCommands } from './commands/wallet';
import { withExample } from './define-command';
import { createDesk, type Terminal } from './desk';
import { explainFailure } from './explain-failure';

const COMMANDS = [
  addVenueCommands,
  addHoursCommands,
  addMenuCommands,
  addTableCommands,
  addStaffCommands,
  addWalletCommands,
  addTopUpCommands,
  addStatementCommand,
  addAuditCommand,
];

/** Runs one command, and returns its exit code. */
export async function runOperator(words: string[], terminal: Terminal): Promise<number> {
  const desk = createDesk(terminal);
  const program = withExample(new Command('operator'), 'menu import --help')
    .description(
      'The Bluehour back office. It needs DATABASE_URL and CURRENCY, and MEDIA_DIR (or a bucket) to store photos.',
    )
    .configureOutput({
      writeOut: terminal.writeOut,
      writeErr: (text) => desk.warn(text.trimEnd().split('\n')),
    })
    .showHelpAfterError('Add --help to see an example.')
    .exitOverride();
  for (const addTo of COMMANDS) addTo(program, desk);

  try {
    await program.parseAsync(words, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    desk.warn(explainFailure(error));
    return 1;
  } finally {
    await desk.close();
  }
}
