import type { Table, TableCell } from '@/api/word';
import { clamp } from '@/domain/geometry';
import { getText } from '@/services/word/paragraphEditing';

import type { PageScale } from './pageScale';

const CELL_PADDING_IN_EMS = 0.5;
/** A column is wide enough for this much of its text before the text wraps. */
const MAX_UNWRAPPED_WIDTH_IN_EMS = 3;
/** Leaves room for the outer borders of a table that fills its column. */
const OUTER_BORDER_ALLOWANCE = 3;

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

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getMinWidth({ paragraph }: TableCell): number {
  const characters = Array.from(getText(paragraph.runs));
  const textWidth = sum(characters.map((character) => (character > '\u2000' ? 1 : 0.55)));
  return (
    (clamp(textWidth, 1, MAX_UNWRAPPED_WIDTH_IN_EMS) + CELL_PADDING_IN_EMS) * paragraph.fontSize
  );
}

/** Widens the columns that enlarged text would not fit, at the expense of the others. */
export function getColumnWidths(table: Table, scale: PageScale): number[] {
  const columns = table.columnWidths.map((width, index) => {
    const cells = table.cells.filter((cell) => cell.columnIndex === index && cell.columnSpan === 1);
    const minWidth = Math.max(0, ...cells.map(getMinWidth)) * scale.text;
    return { minWidth, slack: Math.max(0, width * scale.width - minWidth) };
  });
  const tableWidth = sum(table.columnWidths) * scale.width - OUTER_BORDER_ALLOWANCE;
  const freeWidth = Math.max(0, tableWidth - sum(columns.map(({ minWidth }) => minWidth)));
  const totalSlack = Math.max(1, sum(columns.map(({ slack }) => slack)));
  return columns.map(({ minWidth, slack }) => minWidth + (freeWidth * slack) / totalSlack);
}
