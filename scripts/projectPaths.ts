import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

export function listProjectDirectory(...segments: string[]): string[] {
  return readdirSync(resolveProjectPath(...segments));
}
