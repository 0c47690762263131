import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Block, LayoutDocument } from '@/api/word';
import { Column, PageDimming, Row } from '@/components/ui';
import { themes, typography } from '@/theme';

import { ColumnView, type EditingState } from './ColumnView';
import { getReadingScale } from './pageScale';

const SHEET_PADDING = 16;

interface DocumentViewProps extends EditingState {
  layout: LayoutDocument;
  width: number;
  /** Shows the columns side by side at the page's proportions, not one under the other. */
  isOverview: boolean;
}

interface RegionProps extends EditingState {
  blocks: Block[];
  /** The region's width on the screen and on the page. */
  width: number;
  pageWidth: number;
  /** Omitted in the overview, where text is not enlarged. */
  bodyFontSize?: number;
  label?: string;
}

function Region({ width, pageWidth, bodyFontSize, label, ...columnProps }: RegionProps) {
  const scale = useMemo(
    () =>
      bodyFontSize
        ? getReadingScale(width, pageWidth, bodyFontSize)
        : { width: width / pageWidth, text: width / pageWidth },
    [bodyFontSize, pageWidth, width],
  );
  if (columnProps.blocks.length === 0) return null;
  return (
    <View style={{ width }}>
      {label && bodyFontSize ? (
        <Row gap={8} paddingY={8}>
          <Text style={[typography.micro, { color: themes.light.colors.textMuted }]}>{label}</Text>
          <Column flex={1} height={1} background="pageBorder" />
        </Row>
      ) : null}
      <ColumnView {...columnProps} scale={scale} />
    </View>
  );
}

export function DocumentView({ layout, width, isOverview, ...editingState }: DocumentViewProps) {
  const { t } = useTranslation('word');
  const contentWidth = width - 2 * SHEET_PADDING;
  const pageWidth = layout.width - layout.margins.left - layout.margins.right;
  const overviewScale = contentWidth / pageWidth;
  const regionProps = {
    ...editingState,
    width: contentWidth,
    pageWidth,
    bodyFontSize: isOverview ? undefined : layout.bodyFontSize,
  };
  const hasHeader = layout.header.length > 0;

  return (
    <Column
      padding={SHEET_PADDING}
      radius="page"
      shadow="page"
      background="page"
      testID="word-page"
    >
      <Region {...regionProps} blocks={layout.header} label={t('editor.header')} />
      {hasHeader && !isOverview && (
        <Column height={1} background="pageBorder" style={{ marginVertical: 8 }} />
      )}
      {layout.sections.map(({ columns }, sectionIndex) => (
        <Column key={sectionIndex} direction={isOverview ? 'row' : 'column'}>
          {columns.map((column, index) => (
            <View
              key={index}
              style={isOverview && { marginRight: column.gapAfter * overviewScale }}
            >
              <Region
                {...regionProps}
                blocks={column.blocks}
                width={isOverview ? column.width * overviewScale : contentWidth}
                pageWidth={column.width}
                label={columns.length > 1 ? t('editor.column', { number: index + 1 }) : undefined}
              />
            </View>
          ))}
        </Column>
      ))}
      <Region {...regionProps} blocks={layout.footer} label={t('editor.footer')} />
      <PageDimming />
    </Column>
  );
}
