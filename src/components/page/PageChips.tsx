import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Chip, ChipRow, Column, type IconName } from '@/components/ui';
import type { ColorName } from '@/theme';

export interface PageMark {
  icon: IconName;
  iconColor: ColorName;
}

interface PageChipsProps {
  /** One entry for each page. */
  marks: (PageMark | undefined)[];
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
}

/** Switches between pages. Renders nothing for a single page. */
export function PageChips({ marks, selectedIndex, onSelect }: PageChipsProps) {
  const { t } = useTranslation('common');
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  if (marks.length < 2) return null;

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - windowWidth) / 2),
      animated: false,
    });
  }

  return (
    <Column role="radiogroup" paddingTop={6}>
      <ChipRow ref={scrollRef}>
        {marks.map((mark, index) => (
          <Chip
            key={index}
            {...mark}
            role="radio"
            label={t('pageNumber', { number: index + 1 })}
            selected={index === selectedIndex}
            onLayout={index === selectedIndex ? centerChip : undefined}
            onPress={() => onSelect(index)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
