const NAME_TITLE = /^(?:players?|(?:players?|full|first|last|sur)?names?|nameof(?:the)?player)$/;
const JERSEY_TITLE = /^(?:jersey|t?shirt|chest|bib|kit|j)(?:no|number|#)?$/;
/** The jersey column only when no title matches `JERSEY_TITLE`; otherwise a serial number. */
const NUMBER_TITLE = /^(?:no|number|#)$/;

export interface PastedHeader {
  columnCount: number;
  nameIndexes: number[];
  jerseyIndex: number | undefined;
}

/** Returns null unless `cells` is a spreadsheet's header row with a name column. */
export function parseHeader(cells: string[]): PastedHeader | null {
  const titles = cells.map((cell) => cell.toLowerCase().replace(/[^a-z\d#]/g, ''));
  const findIndexes = (pattern: RegExp): number[] =>
    titles.flatMap((title, index) => (pattern.test(title) ? index : []));

  const nameIndexes = findIndexes(NAME_TITLE);
  if (nameIndexes.length === 0 || titles.some((title) => /^\d+$/.test(title))) return null;
  const [jerseyIndex] = [...findIndexes(JERSEY_TITLE), ...findIndexes(NUMBER_TITLE)];
  return { columnCount: cells.length, nameIndexes, jerseyIndex };
}

/** Returns the name cell and the jersey cell, or every cell of a row that does not fit `header`. */
export function selectPlayerCells(cells: string[], header: PastedHeader | null): string[] {
  if (!header || cells.length === 1 || cells.length > header.columnCount) return cells;
  const name = header.nameIndexes.map((index) => cells[index]).join(' ');
  return [name, ...cells.filter((_, index) => index === header.jerseyIndex)];
}
