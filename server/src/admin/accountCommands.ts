import type { Command } from 'commander';
import { authorityConfigSchema, loadConfig } from '../config.js';
import { hashPassword } from '../crypto/passwords.js';
import type { Database } from '../db/database.js';
import {
  addAccount,
  createIssuer,
  disableAccount,
  enableAccount,
  getAccount,
  listKeysToRevoke,
  resetPassword,
} from './accountChanges.js';
import type { AccountRevocation } from './accountChanges.js';
import { confirmRevocation, YES_OPTION } from './confirmRevocation.js';
import { parseEmail, parseIssuerName, parseKeyId, readNewPassword } from './input.js';
import { runWithDatabase } from './runWithDatabase.js';

interface AccountOptions {
  email: string;
  passwordStdin?: boolean;
  keepKey?: string;
  yes?: boolean;
}

const EMAIL_OPTION = ['--email <EMAIL>', "the account's email", parseEmail] as const;
const PASSWORD_OPTION = [
  '--password-stdin',
  'read the password from standard input, not from a prompt',
] as const;
const KEEP_KEY_OPTION = [
  '--keep-key <KEY_ID>',
  'spare this key; the phone that holds it can still sign alerts',
  parseKeyId,
] as const;

async function confirmAccountRevocation(
  database: Database,
  options: AccountOptions,
  question: string,
): Promise<AccountRevocation> {
  const revocation = {
    authorityPrivateKey: loadConfig(authorityConfigSchema).AUTHORITY_PRIVATE_KEY,
    account: await getAccount(database, options.email),
    keptKeyId: options.keepKey,
  };
  await confirmRevocation(database, await listKeysToRevoke(database, revocation), question, options);
  return revocation;
}

export function addAccountCommands(program: Command): void {
  program
    .command('create-issuer')
    .description('create an organization and its first account')
    .requiredOption(...EMAIL_OPTION)
    .requiredOption('--name <NAME>', 'the name that recipients see; it cannot be changed', parseIssuerName)
    .option(...PASSWORD_OPTION)
    .action((options: AccountOptions & { name: string }) =>
      runWithDatabase(async (database) => {
        const { name, email } = options;
        const passwordHash = await hashPassword(await readNewPassword(options));
        const issuerId = await createIssuer(database, { issuerName: name, email, passwordHash });
        console.log(`Created issuer "${name}" (${issuerId}) with the account ${email}.`);
      }),
    );

  program
    .command('add-account')
    .description('add an account to an organization')
    .requiredOption(...EMAIL_OPTION)
    .requiredOption('--issuer <NAME>', "the organization's name or issuerId", parseIssuerName)
    .option(...PASSWORD_OPTION)
    .action((options: AccountOptions & { issuer: string }) =>
      runWithDatabase(async (database) => {
        const passwordHash = await hashPassword(await readNewPassword(options));
        await addAccount(database, { issuerName: options.issuer, email: options.email, passwordHash });
        console.log(`Added the account ${options.email}.`);
      }),
    );

  program
    .command('reset-password')
    .description("set a new password and revoke the account's keys")
    .requiredOption(...EMAIL_OPTION)
    .option(...PASSWORD_OPTION)
    .option(...KEEP_KEY_OPTION)
    .option(...YES_OPTION)
    .action((options: AccountOptions) =>
      runWithDatabase(async (database) => {
        const revocation = await confirmAccountRevocation(
          database,
          options,
          `Reset the password of ${options.email}?`,
        );
        await resetPassword(database, revocation, await hashPassword(await readNewPassword(options)));
        console.log(`Reset the password of ${options.email}.`);
      }),
    );

  program
    .command('disable-account')
    .description("refuse the account's sign-ins and revoke its keys")
    .requiredOption(...EMAIL_OPTION)
    .option(...KEEP_KEY_OPTION)
    .option(...YES_OPTION)
    .action((options: AccountOptions) =>
      runWithDatabase(async (database) => {
        await disableAccount(
          database,
          await confirmAccountRevocation(database, options, `Disable ${options.email}?`),
        );
        console.log(`Disabled ${options.email}.`);
      }),
    );

  program
    .command('enable-account')
    .description('let a disabled account sign in again; its revoked keys stay revoked')
    .requiredOption(...EMAIL_OPTION)
    .action(({ email }: AccountOptions) =>
      runWithDatabase(async (database) => {
        await enableAccount(database, await getAccount(database, email));
        console.log(`Enabled ${email}.`);
      }),
    );
}
