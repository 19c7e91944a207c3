import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Several data packages do not list their raw files in `exports`, so they cannot be imported. */
export function readPackageFile(filePath: string): string {
  return readFileSync(path.join(__dirname, '../node_modules', filePath), 'utf8');
}

export function readPackageJson<Content>(filePath: string): Content {
  return JSON.parse(readPackageFile(filePath)) as Content;
}
