import { resolve } from 'node:path';
import { readSettings, type Settings } from '../config/settings.ts';
import { describeCause, OperatorError, runCommand } from '../operator-error.ts';
import { createBackup } from './create-backup.ts';
import { restoreBackup } from './restore-backup.ts';

async function runBackup(settings: Settings, directory: string): Promise<void> {
  const lostPaths = await createBackup(settings, directory);
  console.log(`Saved a backup in ${directory}.`);
  if (lostPaths.length > 0) {
    throw new OperatorError(
      `The backup lacks files that are missing from DATA_DIR (${lostPaths.length}, such as ${lostPaths[0]}).`,
    );
  }
}

async function runRestore(settings: Settings, directory: string): Promise<void> {
  await restoreBackup(settings, directory, new Date());
  console.log(`Restored the backup into ${settings.dataDirectory}.`);
}

await runCommand(async () => {
  const [commandName, directory] = process.argv.slice(2);
  if (!directory)
    throw new OperatorError(`Name the backup's directory: npm run ${commandName} -- DIR`);
  const run = commandName === 'restore' ? runRestore : runBackup;
  try {
    // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
    await run(readSettings(process.env), resolve(process.env.INIT_CWD ?? '.', directory));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The ${commandName} failed (${describeCause(error)}).`);
  }
});
