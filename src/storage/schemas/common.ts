import * as v from 'valibot';

import { TEAMS } from '@/logic/match/team';

/** Ids appear in storage keys and in routes. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const TeamSchema = v.picklist(TEAMS);
export const FormatSchema = v.picklist(['MEN_INTL', 'WOMEN_INTL', 'AMATEUR']);
export const EndedStatusSchema = v.picklist(['FINISHED', 'ABANDONED']);
export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const DurationSchema = v.pipe(v.number(), v.minValue(0));
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}
