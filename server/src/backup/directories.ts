import { copyFile, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DIRECTORY_OPTIONS } from '../config/data-directory.ts';
import { OperatorError } from '../operator-error.ts';

export async function copyIntoDirectory(
  sourceDirectory: string,
  targetDirectory: string,
  relativePath: string,
): Promise<void> {
  const targetPath = join(targetDirectory, relativePath);
  await mkdir(dirname(targetPath), DIRECTORY_OPTIONS);
  await copyFile(join(sourceDirectory, relativePath), targetPath);
}

async function syncTree(directory: string): Promise<void> {
  for (const relativePath of [...(await readdir(directory, { recursive: true })), '.']) {
    await using entry = await open(join(directory, relativePath));
    await entry.sync();
  }
}

/** Resolves once what `fill` wrote is on disk. After a failure, `directory` is empty again. */
export async function fillEmptyDirectory<Result>(
  directory: string,
  fill: () => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, DIRECTORY_OPTIONS);
  if ((await readdir(directory)).length > 0) {
    throw new OperatorError(
      `The directory ${directory} is not empty, so nothing was written to it.`,
    );
  }
  try {
    const result = await fill();
    await syncTree(directory);
    return result;
  } catch (error) {
    for (const name of await readdir(directory))
      await rm(join(directory, name), { recursive: true });
    throw error;
  }
}
