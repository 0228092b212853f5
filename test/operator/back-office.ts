import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runOperator } from '@bluehour/server/operator/run-operator';
import sharp from 'sharp';
import { startStack } from '../support/stack';

export const photo = (background) =>
  sharp({ create: { width: 320, height: 240, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** The test stack, with an operator who works in a folder of their own. */
export async function startBackOffice() {
  const stack = await startStack();
  const folder = await mkdtemp(join(tmpdir(), 'bluehour-operator-'));

  async function attempt(words, settings = {}) {
    let output = '';
    const write = (text) => (output += text);
    const code = await runOperator(words, {
      environment: { ...stack.environment, ...settings },
      folder,
      now: stack.clock.now,
      writeOut: write,
      writeErr: write,
    });
    return { code, output };
  }

  const expecting =
    (wanted) =>
    async (...words) => {
      const { code, output } = await attempt(words);
      if (code !== wanted) throw new Error(`"${words.join(' ')}" exited with ${code}:\n${output}`);
      return output;
    };

  return {
    ...stack,
    folder,
    attempt,
    /** What a command prints, given that it succeeds. */
    run: expecting(0),
    /** What a command prints, given that it fails. */
    refused: expecting(1),
    read: (name) => readFile(join(folder, name)),
    async save(name, content) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), Array.isArray(content) ? content.join('\n') : content);
      return name;
    },
    async stop() {
      await stack.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export const problemsIn = (output) => output.match(/(?<=^ {2})Line .*/gm);
