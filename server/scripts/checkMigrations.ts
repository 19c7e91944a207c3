import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import type { DrizzleSnapshotJSON } from 'drizzle-kit/api';
import * as schema from '../src/db/schema.js';

const snapshotDirectory = new URL('../migrations/meta/', import.meta.url);
const snapshotNames = (await readdir(snapshotDirectory))
  .filter((name) => name.endsWith('_snapshot.json'))
  .sort();
const latestSnapshot = await readFile(new URL(snapshotNames.at(-1) ?? '', snapshotDirectory), 'utf8');

const statements = await generateMigration(
  JSON.parse(latestSnapshot) as DrizzleSnapshotJSON,
  generateDrizzleJson(schema),
);
if (statements.length > 0) {
  console.error(
    [
      'src/db/schema.ts has changes without a migration. Run "npm run generate:migration".',
      ...statements,
    ].join('\n'),
  );
  process.exitCode = 1;
}
