import type { TableCell } from '@/api/word';

export type Axis = 'row' | 'column';

export interface CellGroup {
  start: number;
  end: number;
  cells: TableCell[];
}

/** Cuts `cells` at each row or column boundary that no merged cell crosses. */
export function groupCells(cells: TableCell[], axis: Axis): CellGroup[] {
  const getStart = (cell: TableCell) => (axis === 'row' ? cell.rowIndex : cell.columnIndex);
  const getSpan = (cell: TableCell) => (axis === 'row' ? cell.rowSpan : cell.columnSpan);
  const groups: CellGroup[] = [];
  for (const cell of [...cells].sort((first, second) => getStart(first) - getStart(second))) {
    const start = getStart(cell);
    const end = start + getSpan(cell);
    const group = groups.at(-1);
    if (group && start < group.end) {
      group.cells.push(cell);
      group.end = Math.max(group.end, end);
    } else {
      groups.push({ start, end, cells: [cell] });
    }
  }
  return groups;
}
