/** Keeps `matchIndex` below the 2 MB that AsyncStorage can read as one value on Android. */
export const MAX_MATCH_COUNT = 3000;

/** Keeps an event log, undone events included, below the same 2 MB. */
export const MAX_EVENT_COUNT = 2000;

export const MAX_BACKUP_MEGABYTES = 200;

export const MAX_NAME_LENGTH = 30;
export const MAX_JERSEY_NUMBER = 999;
export const MAX_PASTE_LENGTH = 5000;
