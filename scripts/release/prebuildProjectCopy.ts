import { copyFileSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runTool } from './runTool';

const COPIED_FILES = ['app.config.ts', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'node_modules', 'plugins', 'src'];

/** Prebuild rewrites package.json and creates android/ and ios/, so it runs outside the work tree. */
export function prebuildProjectCopy(projectDirectory: string): void {
  mkdirSync(projectDirectory);
  for (const name of COPIED_FILES) {
    copyFileSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name));
  }
  for (const name of LINKED_DIRECTORIES) {
    symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), 'junction');
  }
  runTool('expo', ['prebuild', '--no-install'], { workingDirectory: projectDirectory });
}
