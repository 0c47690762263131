import '@/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppThemeProvider } from '@/theme';

import { ErrorBoundary } from './ErrorBoundary';

test('Retry mounts a crashed screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <AppThemeProvider scheme="light">
      <ErrorBoundary>
        <UnstableScreen />
      </ErrorBoundary>
    </AppThemeProvider>,
  );
  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
