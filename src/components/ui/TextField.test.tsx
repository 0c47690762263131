import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppThemeProvider } from '@/theme';

import { TextField } from './TextField';

test('an error is announced on iOS, which has no live regions', async () => {
  render(
    <AppThemeProvider scheme="light">
      <TextField label="Title" error="Enter a name." />
    </AppThemeProvider>,
  );
  await screen.findByRole('alert');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Enter a name.', { queue: true }]] : [],
  );
});
