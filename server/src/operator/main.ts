import { runOperator } from './run-operator';

// A reader that stops early, as `head` does, is no reason to stop or to print a stack trace.
process.stdout.on('error', () => {});

process.exitCode = await runOperator(process.argv.slice(2), {
  environment: process.env,
  // npm moves to the project's root, and says here where the command was typed.
  folder: process.env.INIT_CWD ?? process.cwd(),
  writeOut: (text) => process.stdout.write(text),
  writeErr: (text) => process.stderr.write(text),
});
