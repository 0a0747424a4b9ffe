/** The version of the buckets and changes that a phone stores and exchanges. */
export const DATA_FORMAT = 1;

/** The server answers 426 to an app whose format is older than this. */
export const OLDEST_DATA_FORMAT = 1;

export const DATA_FORMAT_HEADER = 'x-divit-format';
