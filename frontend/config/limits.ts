export const REQUEST_TIMEOUT_MS = 8000;

export const MAX_IMPORT_FILE_MEGABYTES = 20;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;

/** Android stores a larger AsyncStorage value but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;
