import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATORS = [
  { script: 'generate:api', outputDirectory: 'src/lib/api/generated' },
  { script: 'generate:migration', outputDirectory: 'src/lib/db/migrations' },
];

function readAllFiles(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'))
    .join('\n');
}

for (const { script, outputDirectory } of GENERATORS) {
  const contentBefore = readAllFiles(outputDirectory);
  execSync(`npm run ${script}`);
  if (readAllFiles(outputDirectory) !== contentBefore) {
    console.error(
      `${outputDirectory} was out of date. "npm run ${script}" has updated it: commit the result.`,
    );
    process.exitCode = 1;
  }
}
