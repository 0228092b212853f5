import type { Command } from 'commander';

export function withExample(command: Command, example: string): Command {
  return command.addHelpText('after', `\nExample:\n  npm run operator -- ${example}`.trimEnd());
}

function wordsOf(command: Command): string[] {
  return command.parent ? [...wordsOf(command.parent), command.name()] : [];
}

/** `example` is what follows the command's own name. */
export function defineCommand(
  parent: Command,
  name: string,
  description: string,
  example = '',
): Command {
  const command = parent.command(name).description(description);
  return withExample(command, [...wordsOf(command), example].join(' '));
}

/** A command whose first argument is a venue. `example` is what follows the venue. */
export function defineVenueCommand(
  parent: Command,
  name: string,
  description: string,
  example = '',
): Command {
  return defineCommand(parent, name, description, `"Café Lumière" ${example}`).argument(
    '<venue>',
    'its id, or its name in quotes',
  );
}
