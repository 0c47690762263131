import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { Block, Figure } from '@/api/word';
import type { ParagraphsById } from '@/services/word/layoutTree';

import type { Selection } from './EditingContext';
import { getSpaceBefore, type PageScale } from './pageScale';
import { ParagraphView, type ParagraphViewProps } from './ParagraphView';
import { getPictureSource } from './SegmentView';
import { TableView } from './TableView';

const TABLE_MARGIN = 5;

export interface EditingState {
  editedParagraphs: ParagraphsById;
  selection: Selection | null;
}

interface ColumnViewProps extends EditingState {
  blocks: Block[];
  scale: PageScale;
}

function FigureView({ figure, scale }: { figure: Figure; scale: PageScale }) {
  const { t } = useTranslation('word');
  const { picture } = figure;
  return (
    <Image
      accessible
      aria-label={t('editor.figure')}
      source={getPictureSource(picture)}
      style={{
        position: 'absolute',
        left: figure.left * scale.width,
        top: Math.max(0, figure.top * scale.width),
        width: picture.width * scale.width,
        height: picture.height * scale.width,
      }}
    />
  );
}

export function ColumnView({ blocks, scale, editedParagraphs, selection }: ColumnViewProps) {
  function renderParagraph({
    paragraph,
    cellLabel,
  }: Pick<ParagraphViewProps, 'paragraph' | 'cellLabel'>) {
    const isSelected = selection?.paragraph.id === paragraph.id;
    return (
      <ParagraphView
        paragraph={editedParagraphs[paragraph.id] ?? paragraph}
        scale={scale}
        selectedSegment={isSelected ? selection.segmentIndex : undefined}
        cellLabel={cellLabel}
      />
    );
  }

  /** A figure contains the blocks after it, so that the column is never shorter than the figure. */
  function renderBlocks(remainingBlocks: Block[]): ReactNode[] {
    const views: ReactNode[] = [];
    for (const [index, block] of remainingBlocks.entries()) {
      if (block.kind === 'figure') {
        const minHeight = (Math.max(0, block.top) + block.picture.height) * scale.width;
        views.push(
          <View key={index} style={{ minHeight }}>
            <FigureView figure={block} scale={scale} />
            {renderBlocks(remainingBlocks.slice(index + 1))}
          </View>,
        );
        break;
      }
      views.push(
        block.kind === 'table' ? (
          <View
            key={index}
            style={{
              marginTop: Math.max(block.spaceBefore * scale.width, TABLE_MARGIN),
              marginBottom: TABLE_MARGIN,
            }}
          >
            <TableView table={block} scale={scale} renderParagraph={renderParagraph} />
          </View>
        ) : (
          <View key={index} style={{ marginTop: getSpaceBefore(block, scale), zIndex: 1 }}>
            {renderParagraph({ paragraph: block })}
          </View>
        ),
      );
    }
    return views;
  }

  return <View>{renderBlocks(blocks)}</View>;
}
