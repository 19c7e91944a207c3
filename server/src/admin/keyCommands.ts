import type { Command } from 'commander';
import { authorityConfigSchema, loadConfig } from '../config.js';
import { generateKeyPair } from '../crypto/signatures.js';
import { runWithWriteLock } from '../db/writeLock.js';
import { findKey, revokeKey } from '../keys/issuerKeys.js';
import { OperatorError } from '../OperatorError.js';
import { confirmRevocation, YES_OPTION } from './confirmRevocation.js';
import { parseKeyId } from './input.js';
import { runWithDatabase } from './runWithDatabase.js';

export function addKeyCommands(program: Command): void {
  program
    .command('generate-authority-key')
    .description('print a new authority key pair as JSON; needs no database')
    .action(() => console.log(JSON.stringify(generateKeyPair(), null, 2)));

  program
    .command('revoke-key')
    .description('revoke a signing key for good and end its sign-ins')
    .argument('<KEY_ID>', 'a keyId from list-keys', parseKeyId)
    .option(...YES_OPTION)
    .action((keyId: string, options: { yes?: boolean }) =>
      runWithDatabase(async (database) => {
        const { AUTHORITY_PRIVATE_KEY } = loadConfig(authorityConfigSchema);
        const key = await findKey(database, keyId);
        if (key === undefined) throw new OperatorError(`No key has the keyId "${keyId}". See list-keys.`);
        if (key.record.revoked) return console.log(`Key ${key.record.keyId} is already revoked.`);

        await confirmRevocation(database, [key], `Revoke this key of ${key.email}?`, options);
        await runWithWriteLock(database, (transaction) => revokeKey(transaction, key, AUTHORITY_PRIVATE_KEY));
        console.log(`Revoked key ${key.record.keyId}.`);
      }),
    );
}
