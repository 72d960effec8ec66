export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;

/** Counts the rows under the header that are not empty. */
export const MAX_CSV_ROW_COUNT = 10_000;
