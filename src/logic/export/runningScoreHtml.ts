import type { PointKind, RunningScorePoint } from './runningScore';

const MIN_COLUMN_COUNT = 30;
const MIN_ROW_COUNT = 2;
/** The two grids share a fixed area of the page, which holds this many rows for every 30 columns. */
const MAX_TOTAL_ROW_COUNT = 8;

/** SVG shapes in a 20 x 20 cell. */
const POINT_SYMBOLS: Record<PointKind, { label: string; shape: string }> = {
  OUT: { label: 'Out', shape: '<path d="M4 16 16 4"/>' },
  BONUS: { label: 'Bonus', shape: '<path d="M10 1.8 18.6 16.4H1.4Z"/>' },
  LONA: { label: 'Lona', shape: '<path d="M1 10H19"/>' },
  TECHNICAL: { label: 'Technical point', shape: '<circle cx="10" cy="10" r="7.6"/>' },
  SUPER_TACKLE: { label: 'Super tackle extra', shape: '<path d="M10 1.5 18.5 10 10 18.5 1.5 10Z"/>' },
  CORRECTION: { label: 'Correction', shape: '<circle cx="10" cy="10" r="7.6" stroke-dasharray="2 2"/>' },
};
const FIRST_POINT_SYMBOL = {
  label: 'First point',
  shape: '<rect x="1.8" y="1.8" width="16.4" height="16.4"/>',
};

function renderCell(content: string): string {
  return `<svg viewBox="0 0 20 20">${content}</svg>`;
}

function getRowCount(pointCount: number, columnCount: number): number {
  return Math.max(MIN_ROW_COUNT, Math.ceil(pointCount / columnCount));
}

/** Returns the fewest columns with which the grids of `pointCounts` fit their area. */
export function getGridColumnCount(pointCounts: number[]): number {
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount += 5) {
    const totalRowCount = pointCounts.reduce(
      (sum, pointCount) => sum + getRowCount(pointCount, columnCount),
      0,
    );
    if (totalRowCount <= (MAX_TOTAL_ROW_COUNT * columnCount) / MIN_COLUMN_COUNT) return columnCount;
  }
}

export function renderRunningScoreGrid(points: RunningScorePoint[], columnCount: number): string {
  const cells = Array.from({ length: getRowCount(points.length, columnCount) * columnCount }, (_, index) => {
    const point = points[index];
    const number = `<text x="10" y="12.8"${point ? '' : ' class="unused"'}>${index + 1}</text>`;
    if (!point) return renderCell(number);
    return renderCell(
      number + POINT_SYMBOLS[point.kind].shape + (point.isFirstOfMatch ? FIRST_POINT_SYMBOL.shape : ''),
    );
  });
  return `<div class="grid" style="grid-template-columns:repeat(${columnCount},1fr)">${cells.join('')}</div>`;
}

export function renderSymbolLegend(): string {
  const symbols = [...Object.values(POINT_SYMBOLS), FIRST_POINT_SYMBOL];
  return `<div class="legend">${symbols.map(({ label, shape }) => `<span>${renderCell(shape)}${label}</span>`).join('')}</div>`;
}
