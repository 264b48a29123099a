import { SECOND_MS } from '../match/constants';
import { getOpponent, type PerTeam, type Team } from '../match/team';

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];

/** Rounds up, so that a countdown shows 0 only when it has expired. */
export function getDisplayedSeconds(remainingMs: number): number {
  return Math.ceil(remainingMs / SECOND_MS);
}

export function formatClock(remainingMs: number): string {
  const seconds = getDisplayedSeconds(remainingMs);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatScore(score: PerTeam<number>, firstTeam: Team = 'A'): string {
  return `${score[firstTeam]}–${score[getOpponent(firstTeam)]}`;
}

export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  // Not `toLocaleString`, which loads locale data on first use and delays the screen that calls it.
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

/** Also the label of a player who has a jersey number and no name. */
export function formatJersey(jersey: number | null): string | null {
  return jersey === null ? null : `#${jersey}`;
}

export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** `position` is from 1 to 20. */
export function formatOrdinal(position: number): string {
  return `${position}${ORDINAL_SUFFIXES[position - 1] ?? 'th'}`;
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '—' : `${Math.round(percentage)}%`;
}

/**
 * Wraps a right-to-left name in Unicode isolates. Without them, the name would reorder the numbers and the
 * other names beside it in an English sentence. The left-to-right mark sets the direction of a sentence that
 * starts with the name.
 */
export function isolateName(name: string): string {
  return /[\u0590-\u08FF]/.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
