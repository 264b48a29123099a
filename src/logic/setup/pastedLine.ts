import compact from 'lodash/compact';
import { parse } from 'papaparse';

import { normalizeName } from '../text/names';
import { convertToAsciiDigits } from '../text/numbers';

/** WhatsApp prefixes each of several copied messages, as in "[09/01, 16:05] Ravi: ". */
const MESSAGE_PREFIX = /^\[[^\]]*\d:\d\d[^\]]*\][^:]+:/;
/** Separates the digits of a number that is written in keycap emoji. */
const KEYCAP_BEFORE_DIGIT = /\uFE0F?\u20E3(?=\d)/g;
/** Emoji with their skin tones and joiners, and the bold and italic marks of chat apps. */
const DECORATION = /[\p{So}\u{1F3FB}-\u{1F3FF}]\uFE0F?\u200D?|\uFE0F|\u20E3|[*_]/gu;
const ROLE =
  /\b(?:(?:vice[ -]?)?capt(?:ain)?|raider|defender|all[ -]?rounder|(?:left|right) (?:corner|cover|in)|sub(?:stitute)?|reserve)\b/gi;
/** "(C)", "(VC)", or parentheses that are empty once `ROLE` is removed. A bare "C" is an initial. */
const CAPTAIN_MARK = /[([](?:v?c)?[ ,./&]*[)\]]/gi;
/** In order of precedence. The last is the Arabic comma. */
const DELIMITERS = ['\t', '|', ';', ',', '\u060C'];

/** Digits that are not part of a word in any script, with any "Jersey" or "No." before them. */
const NUMBER = /(?<![\p{L}\p{M}\d])(?:(?:jersey|chest|number|no)[ .:#-]*)*\d+(?![\p{L}\d])/giu;
const NAME_SEPARATOR = /[\t:&–—]| [-/]|[-/] | and /;
/** From the first letter to the last, with a closing bracket or the full stop of an initial. */
const NAME = /[\p{L}\d](?:.*(?:[\p{L}\p{M}\d]|\u200D))?(?:\.?[)\]]|\.(?!\.))?/u;

/** Removes everything that accompanies a player in a chat message but is neither name nor jersey. */
export function cleanLine(line: string): string {
  return convertToAsciiDigits(line.normalize('NFKC').split('\t').map(normalizeName).join('\t'))
    .replace(MESSAGE_PREFIX, '')
    .replaceAll('🔟', '10 ')
    .replace(KEYCAP_BEFORE_DIGIT, '')
    .replace(DECORATION, ' ')
    .replace(ROLE, '')
    .replace(CAPTAIN_MARK, ' ');
}

export function splitCells(line: string): string[] {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate)) ?? '\t';
  return parse<string[]>(line, { delimiter }).data[0] ?? [];
}

export function findNumbers(cell: string): number[] {
  return (cell.match(NUMBER) ?? []).map((text) => Number(text.replace(/\D/g, '')));
}

export function findNames(cell: string): string[] {
  const parts = cell.replace(/["“”]/g, '').replace(NUMBER, '\t').split(NAME_SEPARATOR);
  return compact(parts.map((part) => normalizeName(part).match(NAME)?.[0]));
}
