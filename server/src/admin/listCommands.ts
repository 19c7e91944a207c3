import { InvalidArgumentError } from 'commander';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { listAuditEvents } from '../audit/auditEvents.js';
import type { Database } from '../db/database.js';
import { accounts, issuers } from '../db/schema.js';
import { listKeys } from '../keys/issuerKeys.js';
import { getAccount } from './accountChanges.js';
import { printTable } from './printTable.js';
import { runWithDatabase } from './runWithDatabase.js';

interface ListOptions {
  email?: string;
  json?: boolean;
}

const JSON_OPTION = ['--json', 'print JSON, not a table'] as const;
const EMAIL_FILTER_OPTION = ['--email <EMAIL>', 'list only those of this account'] as const;
const DEFAULT_EVENT_LIMIT = 100;

function printRows(rows: Record<string, string>[], { json }: ListOptions): void {
  if (json) console.log(JSON.stringify(rows, null, 2));
  else printTable(rows);
}

function parseLimit(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('It must be a positive integer.');
  return Number(text);
}

async function getAccountIdFilter(database: Database, { email }: ListOptions): Promise<string | undefined> {
  return email === undefined ? undefined : (await getAccount(database, email)).id;
}

export function addListCommands(program: Command): void {
  program
    .command('list-issuers')
    .description('list the organizations and their accounts')
    .option(...JSON_OPTION)
    .action((options: ListOptions) =>
      runWithDatabase(async (database) => {
        const rows = await database
          .select({
            issuerId: issuers.id,
            name: issuers.name,
            email: accounts.email,
            disabledAt: accounts.disabledAt,
          })
          .from(issuers)
          .innerJoin(accounts, eq(accounts.issuerId, issuers.id))
          .orderBy(issuers.name, accounts.email);
        printRows(
          rows.map(({ disabledAt, ...row }) => ({ ...row, status: disabledAt ? 'disabled' : 'active' })),
          options,
        );
      }),
    );

  program
    .command('list-keys')
    .description('list the signing keys; each sign-in on a phone registers one')
    .option(...EMAIL_FILTER_OPTION)
    .option(...JSON_OPTION)
    .action((options: ListOptions) =>
      runWithDatabase(async (database) => {
        const accountId = await getAccountIdFilter(database, options);
        const rows = (await listKeys(database))
          .filter((key) => accountId === undefined || key.accountId === accountId)
          .map(({ record, email, createdAt }) => ({
            keyId: record.keyId,
            issuer: record.issuerName,
            email,
            createdAt: createdAt.toISOString(),
            status: record.revoked ? 'revoked' : 'active',
          }));
        printRows(rows, options);
      }),
    );

  program
    .command('list-audit-events')
    .description('list the latest sign-ins, key changes and sends, oldest first')
    .option(...EMAIL_FILTER_OPTION)
    .option('--limit <COUNT>', 'the number of events', parseLimit, DEFAULT_EVENT_LIMIT)
    .option(...JSON_OPTION)
    .action((options: ListOptions & { limit: number }) =>
      runWithDatabase(async (database) => {
        const events = await listAuditEvents(
          database,
          options.limit,
          await getAccountIdFilter(database, options),
        );
        const rows = events.map(({ occurredAt, type, email, address, details }) => ({
          occurredAt: occurredAt.toISOString(),
          type,
          email: email ?? '',
          address: address ?? '',
          details: Object.entries(details)
            .map(([name, value]) => `${name}=${value}`)
            .join(' '),
        }));
        printRows(rows, options);
      }),
    );
}
