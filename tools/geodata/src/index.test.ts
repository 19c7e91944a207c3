import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

const directory = mkdtempSync(path.join(tmpdir(), 'geodata-'));
afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  ['a malformed line', 'DE\t01067', 'DE.txt:1: expected 12 tab-separated columns, received 2'],
  [
    'bytes that are not UTF-8',
    Buffer.from('München', 'latin1'),
    'DE.txt: expected an unzipped UTF-8 text file',
  ],
])('reports %s and leaves the asset intact', (_, content, expectedMessage) => {
  const inputPath = path.join(directory, 'DE.txt');
  const outputPath = path.join(directory, 'geodata.db');
  writeFileSync(inputPath, content);
  writeFileSync(outputPath, 'asset');

  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'index.ts'), inputPath, '--output', outputPath],
    { encoding: 'utf8' },
  );

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(expectedMessage);
  expect(readFileSync(outputPath, 'utf8')).toBe('asset');
});
