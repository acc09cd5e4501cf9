import { readdirSync } from 'node:fs';

const TARGET_DIRECTORIES = ['ios/Daystripe', 'ios/DaystripeWidget', 'ios/Shared'];

/** Lists the paths in the directories that Xcode builds, relative to the repository root. */
export function listTargetFiles(directories = TARGET_DIRECTORIES): string[] {
  return directories.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(path => `${directory}/${path}`),
  );
}
