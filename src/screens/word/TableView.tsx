import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Table, TableCell } from '@/api/word';
import { useTheme } from '@/theme';

import type { PageScale } from './pageScale';
import type { ParagraphViewProps } from './ParagraphView';
import { getColumnWidths, groupCells, sum, type Axis } from './tableGrid';

const MIN_ROW_HEIGHT_IN_EMS = 2.1;
const BORDER_WIDTH = 0.75;

interface TableViewProps {
  table: Table;
  scale: PageScale;
  renderParagraph: (props: Pick<ParagraphViewProps, 'paragraph' | 'cellLabel'>) => ReactNode;
}

export function TableView({ table, scale, renderParagraph }: TableViewProps) {
  const { t } = useTranslation('word');
  const borderColor = useTheme().colors.inkPrint;
  const em = Math.min(...table.cells.map((cell) => cell.paragraph.fontSize)) * scale.text;
  const minRowHeight = scale.text === scale.width ? 0 : MIN_ROW_HEIGHT_IN_EMS * em;
  const widths = getColumnWidths(table, scale);
  const heights = table.rowHeights.map((height) => Math.max(height * scale.width, minRowHeight));

  function renderCell(cell: TableCell): ReactNode {
    const { rowIndex, columnIndex, paragraph } = cell;
    const cellLabel = t('editor.cell', { row: rowIndex + 1, column: columnIndex + 1 });
    return (
      <View
        key={paragraph.id}
        style={{
          flexGrow: 1,
          minHeight: sum(heights.slice(rowIndex, rowIndex + cell.rowSpan)),
          backgroundColor: cell.fill ?? undefined,
          borderColor,
          borderRightWidth: BORDER_WIDTH,
          borderBottomWidth: BORDER_WIDTH,
        }}
      >
        {renderParagraph({ paragraph, cellLabel })}
      </View>
    );
  }

  /** Flexbox has no merged cells, so the grid is cut into rows and columns alternately. */
  function renderCells(cells: TableCell[], axis: Axis): ReactNode {
    const otherAxis = axis === 'row' ? 'column' : 'row';
    const groups = groupCells(cells, axis);
    if (groups.length === 1) {
      const canSplit = groupCells(cells, otherAxis).length > 1;
      return canSplit ? renderCells(cells, otherAxis) : cells.map(renderCell);
    }
    return (
      <View style={{ flexGrow: 1, flexDirection: axis === 'row' ? 'column' : 'row' }}>
        {groups.map(({ start, end, cells: groupedCells }) => (
          <View
            key={start}
            style={axis === 'row' ? { flexGrow: 1 } : { width: sum(widths.slice(start, end)) }}
          >
            {renderCells(groupedCells, otherAxis)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
      <View
        style={{
          width: sum(widths) + BORDER_WIDTH,
          marginLeft: table.leftIndent * scale.width,
          borderColor,
          borderLeftWidth: BORDER_WIDTH,
          borderTopWidth: BORDER_WIDTH,
        }}
      >
        {renderCells(table.cells, 'row')}
      </View>
    </ScrollView>
  );
}
