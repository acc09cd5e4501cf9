import { existsSync, openAsBlob, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { UserError } from '../src/rules/errors';
import { createPickedFile } from '../test/standIns/files';
import { describeEntries, importFile } from './importFile';
import { openScratchServices } from './nodeServices';

async function checkFile(args: string[]) {
  const [fileArgument] = args;
  if (fileArgument === undefined || args.length > 1) {
    throw new UserError('Usage: npm run -s csv:check -- FILE');
  }
  // npm runs scripts in the package's root. INIT_CWD is the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  if (!existsSync(path) || !statSync(path).isFile()) {
    throw new UserError(`${path} is not a file.`);
  }

  const services = await openScratchServices();
  const file = createPickedFile(basename(path), await openAsBlob(path));
  const { summary, skipped } = await importFile(services, file);
  const entries = await describeEntries(services);
  console.log(JSON.stringify({ entries, skipped, duplicates: summary.duplicateCount }, null, 2));
}

checkFile(process.argv.slice(2)).catch(error => {
  console.error(error instanceof UserError ? error.message : error);
  process.exitCode = 1;
});
