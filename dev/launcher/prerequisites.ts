import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH } from './configuration';

/** Returns what to do about the first missing prerequisite. dev/database.py checks the services. */
export function findMissingPrerequisite(): string | null {
  if (!existsSync(PYTHON_PATH)) {
    return "The server's packages are not installed. Run: poetry -C server install";
  }
  if (['ffmpeg', 'ffprobe'].some(program => spawnSync(program, ['-version']).error)) {
    return 'Voice notes need ffmpeg and ffprobe. Install the ffmpeg package (brew or apt).';
  }
  return null;
}
