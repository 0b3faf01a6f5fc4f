import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Option } from 'commander';
import { Refusal } from '#core/refusal';
import { SETTINGS } from '../server/src/areas.js';
import { createServer } from '../server/src/createServer.js';
import { runInServer } from '../server/src/platform/operations/commandSocket.js';
import { readSettings } from '../server/src/platform/runtime/settings.js';
import { REAL_CLOCK } from './serverCommands.js';

const typeOf = schema => (schema.def.innerType ? typeOf(schema.def.innerType) : schema.def.type);
const isOptional = schema => schema.safeParse(undefined).success;
const progress = text => console.error(text);

/** The server may have been started from another folder. */
const absolute = value =>
  Array.isArray(value) ? value.map(absolute) : /^https?:\/\//i.test(value) ? value : path.resolve(value);

export const commandActor = () => `command:${os.userInfo().username}`;

/** Brolga in this process, with no links, timers or port. */
export async function openHere(settings, { needsExistingData }) {
  const has = part => fs.existsSync(path.join(settings.BROLGA_DATA_DIR, part));
  if (needsExistingData && !settings.DATABASE_URL && !has('database')) {
    throw new Refusal(
      'no_database',
      `There is no database in ${settings.BROLGA_DATA_DIR}. Set BROLGA_DATA_DIR or DATABASE_URL.`,
    );
  }
  const clock = has('sandbox')
    ? (await import('../dev/clock.js')).sandboxClockOf(settings.BROLGA_DATA_DIR)
    : REAL_CLOCK;
  return createServer({ settings, clock });
}

async function runHere(settings, operation, { name, input, actor }) {
  const ctx = await openHere(settings, operation);
  return ctx.operations.run(name, input, { actor, progress }).finally(ctx.close);
}

async function run(operation, input) {
  for (const field of operation.paths ?? []) input[field] &&= absolute(input[field]);
  const settings = readSettings(SETTINGS, process.env, { allowMissing: true });
  const request = { name: operation.name, input, actor: commandActor() };
  const { ok, message } =
    (await runInServer(settings, request, progress)) ?? (await runHere(settings, operation, request));
  console[ok ? 'log' : 'error'](message);
  process.exitCode = ok ? 0 : 1;
}

/** Makes a command of an operation: its positional fields become arguments, and the rest options. */
export function addOperationCommand(program, operation) {
  const { name, summary, input, positional = [] } = operation;
  const command = program.command(name).description(summary);

  for (const field of positional) {
    const schema = input.shape[field];
    const label = typeOf(schema) === 'array' ? `${field}...` : field;
    command.argument(isOptional(schema) ? `[${label}]` : `<${label}>`, schema.description);
  }

  const options = Object.entries(input.shape)
    .filter(([field]) => !positional.includes(field))
    .map(([field, schema]) => {
      const flags = `--${field.replaceAll('_', '-')}${typeOf(schema) === 'boolean' ? '' : ' <value>'}`;
      const option = new Option(flags, schema.description).makeOptionMandatory(!isOptional(schema));
      command.addOption(option);
      // Commander stores --no-x as x being false.
      return [field, given => (option.negate ? !given[option.attributeName()] : given[option.attributeName()])];
    });

  command.action((...args) =>
    run(operation, {
      ...Object.fromEntries(positional.map((field, index) => [field, args[index]])),
      ...Object.fromEntries(options.map(([field, valueIn]) => [field, valueIn(command.opts())])),
    }),
  );
}
