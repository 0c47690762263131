import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native-gesture-handler';

import { Column } from '@/components/ui';
import { clamp, type Size } from '@/domain/geometry';

import { MeasuredArea } from './MeasuredArea';

export interface PagerSlot {
  container: Size;
  /** Pass it to the page's viewer: swiping is off while the page is zoomed. */
  onZoomChange?: (isZoomed: boolean) => void;
}

interface PagePagerProps<Item> {
  pages: Item[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (page: Item, slot: PagerSlot) => ReactNode;
}

function PageList<Item extends { id: string }>({
  pages,
  index,
  onIndexChange,
  renderPage,
  container,
}: PagePagerProps<Item> & { container: Size }) {
  const listRef = useRef<FlatList<Item>>(null);
  const scrolledIndex = useRef(index);
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const { width } = container;

  useEffect(() => {
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      data={pages}
      keyExtractor={(page) => page.id}
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, pageIndex) => ({
        length: width,
        offset: width * pageIndex,
        index: pageIndex,
      })}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const nearest = clamp(Math.round(nativeEvent.contentOffset.x / width), 0, pages.length - 1);
        if (nearest === scrolledIndex.current) return;
        scrolledIndex.current = nearest;
        onIndexChange(nearest);
      }}
      renderItem={({ item, index: pageIndex }) => (
        <Column {...container} aria-hidden={pageIndex !== index}>
          {renderPage(item, {
            container,
            onZoomChange: pageIndex === index ? setIsZoomed : undefined,
          })}
        </Column>
      )}
    />
  );
}

/** Swipes through pages, and keeps only the current one and its neighbours in memory. */
export function PagePager<Item extends { id: string }>(props: PagePagerProps<Item>) {
  return (
    <MeasuredArea>
      {(container) => <PageList key={container.width} {...props} container={container} />}
    </MeasuredArea>
  );
}
