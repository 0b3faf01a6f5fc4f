#!/usr/bin/env node
import { program } from 'commander';
import { Refusal } from '#core/refusal';
import { OPERATIONS } from '../server/src/areas.js';
import { VERSION } from '../server/src/createServer.js';
import { addOperationCommand } from './operationCommand.js';
import { rotate } from './rotateCommand.js';
import { restore, runSandbox, serve } from './serverCommands.js';

program
  .name('brolga')
  .description('Shares, ETFs, options and crypto for Australians. Settings come from the environment.')
  .version(VERSION);
program
  .command('sandbox')
  .description('Run the server, app and console on this machine, with a simulated market')
  .action(runSandbox);
program.command('serve').description('Run in production').action(serve);
for (const operation of OPERATIONS) addOperationCommand(program, operation);
program
  .command('restore')
  .description('Make the embedded database from a backup')
  .argument('<file>', 'A file from "brolga backup"')
  .action(restore);
program
  .command('rotate-secret')
  .description('With every server stopped, change BROLGA_SECRET to the value of BROLGA_NEW_SECRET')
  .action(rotate);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof Refusal || error.syscall || error.name.startsWith('SequelizeConnection');
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
