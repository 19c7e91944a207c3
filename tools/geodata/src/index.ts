import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import writeFileAtomic from 'write-file-atomic';
import { buildAsset } from './buildAsset';
import { readPostalFile } from './postalFile';

const ASSET_PATH = path.join(__dirname, '../../../assets/geodata/geodata.db');

/** npm runs a script in the package's directory, and reports the caller's in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

async function writeAsset(filePaths: string[], options: { output: string }): Promise<void> {
  const fileRows = filePaths.map(resolveArgumentPath).flatMap(readPostalFile);
  const bytes = await buildAsset(fileRows, console.log);
  const outputPath = resolveArgumentPath(options.output);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await writeFileAtomic(outputPath, Buffer.from(bytes));
  console.log(`Wrote ${outputPath} (${(bytes.length / 1e6).toFixed(1)} MB)`);
}

program
  .name('npm run build:geodata --')
  .description('Rebuilds the bundled postal codes, localities and map tiles.')
  .argument('[file...]', 'GeoNames postal code files to add, such as DE.txt')
  .option('--output <path>', 'the file to write', ASSET_PATH)
  .action(writeAsset)
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
