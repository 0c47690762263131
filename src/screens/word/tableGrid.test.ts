import { createCell } from '@testing/word';

import type { Table } from '@/api/word';

import { getColumnWidths, groupCells } from './tableGrid';

test('rows that a merged cell joins stay in one group', () => {
  const cells = [
    createCell('a', { rowSpan: 2 }),
    createCell('b', { columnIndex: 1 }),
    createCell('c', { rowIndex: 1, columnIndex: 1 }),
    createCell('d', { rowIndex: 2, columnSpan: 2 }),
  ];
  expect(groupCells(cells, 'row').map(({ start, end }) => [start, end])).toEqual([
    [0, 2],
    [2, 3],
  ]);
});

test('a narrow column takes the width that its text needs from a wide one', () => {
  const table: Table = {
    kind: 'table',
    spaceBefore: 0,
    leftIndent: 0,
    columnWidths: [40, 366],
    rowHeights: [20],
    cells: [createCell('得分'), createCell('', { columnIndex: 1 })],
  };
  expect(getColumnWidths(table, { width: 0.5, text: 1 })).toEqual([30, 170]);
});
