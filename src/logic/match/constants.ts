export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const STARTER_COUNT = 7;
export const MAX_SQUAD_SIZE = 12;

export const LONA_POINTS = 2;
export const BONUS_MIN_DEFENDER_COUNT = 6;
export const SUPER_TACKLE_MAX_DEFENDER_COUNT = 3;
export const DO_OR_DIE_EMPTY_RAID_COUNT = 2;
export const TIE_BREAK_RAIDS_PER_TEAM = 5;

export const RAID_DURATION_MS = 30 * SECOND_MS;
export const TIMEOUT_DURATION_MS = 30 * SECOND_MS;
export const SUSPENSION_DURATION_MS = 2 * MINUTE_MS;
