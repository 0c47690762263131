import { memo } from 'react';
import { View, type FlexStyle, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import type { Paragraph, Run } from '@/api/word';
import { getText, splitSegments } from '@/services/word/paragraphEditing';
import { themes } from '@/theme';

import type { PageScale } from './pageScale';
import { SegmentView } from './SegmentView';

const SEGMENT_GAP = 8;
const MAX_SHORT_SEGMENT_LENGTH = 14;
const MIN_LONG_SEGMENT_WIDTH = 90;
/** An indent leaves at least this share of the line for the text. */
const MAX_INDENT = '62%';

const JUSTIFICATIONS: Record<Paragraph['alignment'], FlexStyle['justifyContent']> = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
  justify: 'flex-start',
};

// The page is white in both schemes, so the outline keeps the light scheme's colour.
const Outline = styled.View<{ $inset: number }>`
  position: absolute;
  top: ${({ $inset }) => Math.max($inset, -2)}px;
  bottom: ${({ $inset }) => Math.max($inset, -2)}px;
  left: ${({ $inset }) => $inset}px;
  right: ${({ $inset }) => $inset}px;
  border: 1.5px solid ${themes.light.colors.primary};
  border-radius: ${({ $inset }) => ($inset < 0 ? 8 : 2)}px;
  pointer-events: none;
`;

export interface ParagraphViewProps {
  paragraph: Paragraph;
  scale: PageScale;
  /** The index of the segment that is being edited, if this paragraph is selected. */
  selectedSegment: number | undefined;
  /** Makes the paragraph fill a table cell, and names that cell for screen readers. */
  cellLabel?: string;
}

/** Returns each segment's flex style: it reaches its tab stop, and wraps if there is no room. */
function getSegmentStyles(
  paragraph: Paragraph,
  segments: Run[][],
  indent: number,
  scale: PageScale,
): ViewStyle[] {
  const count = segments.length;
  if (count === 1) return [{ flex: 1 }];
  const { tabStops } = paragraph;
  const starts = [indent, ...tabStops.map(({ position }) => position)];
  const endsAtRightEdge = tabStops.at(-1)?.alignment === 'right';
  return segments.map((runs, index): ViewStyle => {
    if (index === count - 1) {
      const isLong = !endsAtRightEdge && getText(runs).length > MAX_SHORT_SEGMENT_LENGTH;
      if (isLong) return { flex: 1, minWidth: MIN_LONG_SEGMENT_WIDTH };
      return { maxWidth: '100%', alignSelf: 'flex-end', marginLeft: endsAtRightEdge ? 'auto' : 0 };
    }
    if (endsAtRightEdge && count === 2) return { flex: 1, marginRight: SEGMENT_GAP };
    const isBeforeRightEdge = endsAtRightEdge && index === count - 2;
    const slotWidth = isBeforeRightEdge ? 0 : (starts[index + 1] ?? 0) - (starts[index] ?? 0);
    const minWidth = Math.max(0, slotWidth * scale.width - SEGMENT_GAP);
    return { minWidth, maxWidth: '100%', marginRight: SEGMENT_GAP };
  });
}

export const ParagraphView = memo(function ParagraphView({
  paragraph,
  scale,
  selectedSegment,
  cellLabel,
}: ParagraphViewProps) {
  const segments = splitSegments(paragraph);
  const indent = Math.max(0, paragraph.leftIndent + Math.min(0, paragraph.firstLineIndent));
  const segmentStyles = getSegmentStyles(paragraph, segments, indent, scale);
  const cellStyle = cellLabel ? { flexGrow: 1, paddingHorizontal: 2 } : null;
  return (
    <View
      style={[
        { flexDirection: 'row', marginRight: paragraph.rightIndent * scale.width },
        cellStyle,
      ]}
    >
      <View style={{ width: indent * scale.width, maxWidth: MAX_INDENT }} />
      <View
        style={{
          flex: 1,
          flexDirection: 'row',
          flexWrap: segments.length > 1 ? 'wrap' : 'nowrap',
          alignItems: cellLabel && selectedSegment !== undefined ? 'center' : 'stretch',
          justifyContent: JUSTIFICATIONS[paragraph.alignment],
        }}
      >
        {segments.map((runs, index) => (
          <SegmentView
            key={index}
            paragraph={paragraph}
            index={index}
            runs={runs}
            scale={scale}
            isEditing={index === selectedSegment}
            cellLabel={cellLabel}
            style={segmentStyles[index]}
          />
        ))}
      </View>
      {selectedSegment !== undefined && <Outline $inset={cellLabel ? 0 : -7} />}
    </View>
  );
});
