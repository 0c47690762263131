import { render, screen } from '@testing-library/react-native';
import { layOutMeasuredAreas } from '@testing/renderApp';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppThemeProvider } from '@/theme';

import { PagePager, type PagerSlot } from './PagePager';
import { useZoom } from './useZoom';
import { ZoomArea } from './ZoomablePage';

const PAGES = [{ id: 'zoomed' }, { id: 'unfinished' }];

function ZoomedPage({ container, onZoomChange }: PagerSlot) {
  const zoom = useZoom({ container, page: container });
  return (
    <ZoomArea zoom={{ ...zoom, isZoomed: true }} onZoomChange={onZoomChange}>
      {null}
    </ZoomArea>
  );
}

function TestPager({ index }: { index: number }) {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider scheme="light">
        <PagePager
          pages={PAGES}
          index={index}
          onIndexChange={jest.fn()}
          renderPage={({ id }, slot) => id === 'zoomed' && <ZoomedPage {...slot} />}
        />
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

function isSwipeEnabled(): boolean {
  return screen.UNSAFE_getByType(FlatList).props.scrollEnabled;
}

beforeEach(async () => {
  render(<TestPager index={0} />);
  await layOutMeasuredAreas();
});

test('swiping is disabled on a zoomed page', () => {
  expect(isSwipeEnabled()).toBe(false);
});

test('swiping is enabled again on a page that cannot be zoomed', () => {
  screen.rerender(<TestPager index={1} />);

  expect(isSwipeEnabled()).toBe(true);
});
