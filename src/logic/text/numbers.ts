import { MINUTE_MS, SECOND_MS } from '../match/constants';

/** The digit zero of Arabic, Persian, the Indic scripts, Thai and full-width text. Digits 1 to 9 follow each. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xff10,
];

export function convertToAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint < zero + 10);
    return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
  });
}

export interface IntegerRange {
  min: number;
  max: number;
}

/** Returns null unless `text` is a whole number within `range`. */
export function parseInteger(text: string, range: IntegerRange): number | null {
  const digits = convertToAsciiDigits(text).trim();
  if (!/^\d+$/.test(digits)) return null;
  const value = Number(digits);
  return value >= range.min && value <= range.max ? value : null;
}

/** Returns milliseconds, or null when either field is invalid. */
export function parseClock(minutesText: string, secondsText: string): number | null {
  const minutes = parseInteger(minutesText, { min: 0, max: 99 });
  const seconds = parseInteger(secondsText, { min: 0, max: 59 });
  return minutes === null || seconds === null ? null : minutes * MINUTE_MS + seconds * SECOND_MS;
}
