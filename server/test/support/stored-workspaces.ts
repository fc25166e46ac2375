import { join } from 'node:path';

/** Holds one backup per stored version, each with an `expected.json` of what the API returned. */
export const STORED_WORKSPACES_DIRECTORY = join(
  import.meta.dirname,
  '../fixtures/stored-workspaces',
);
export const EXPECTED_FILE_NAME = 'expected.json';
