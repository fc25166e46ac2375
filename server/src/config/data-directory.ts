/** The attachments' directory, in DATA_DIR and in a backup. */
export const FILES_DIRECTORY_NAME = 'files';

/** For `mkdir`: only the user that runs the server can read the directory. */
export const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
