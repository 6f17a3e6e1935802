/** In UTF-16 code units. */
export const MAX_BODY_LENGTH = 200_000;

/** In grapheme clusters. */
export const MAX_TITLE_LENGTH = 100;

const MAX_BACKUP_MEGABYTES = 50;

/** A backup is encoded and parsed in memory, where Android allows an app about 200 MB of heap. */
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const MAX_BACKUP_SIZE_LABEL = `${MAX_BACKUP_MEGABYTES} MB`;
