import { program } from 'commander';
import { runSoak } from './runSoak';

async function runSeeds({ firstSeed, seedCount }: { firstSeed: number; seedCount: number }): Promise<void> {
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      console.log(`seed ${seed} passed: ${JSON.stringify(await runSoak(seed))}`);
    } catch (error) {
      console.error(`seed ${seed} failed:`, error instanceof Error ? error.stack : error);
      process.exitCode = 1;
    }
  }
}

void program
  .name('npm run test:soak --')
  .option('--first-seed <seed>', 'the first seed', Number, 1)
  .option('--seed-count <count>', 'the number of consecutive seeds', Number, 100)
  .action(runSeeds)
  .parseAsync();
