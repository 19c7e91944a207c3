import { Command } from 'commander';
import { addAccountCommands } from './admin/accountCommands.js';
import { addKeyCommands } from './admin/keyCommands.js';
import { addListCommands } from './admin/listCommands.js';
import { runProgram } from './runProgram.js';

const program = new Command('npm run admin --')
  .description('Manage the issuers, accounts and keys in the database that DATABASE_URL names.')
  .showHelpAfterError('Add --help for usage.');
addKeyCommands(program);
addAccountCommands(program);
addListCommands(program);

await runProgram(() => program.parseAsync());
