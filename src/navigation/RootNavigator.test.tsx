import { screen } from '@testing-library/react-native';
import { renderApp } from '@testing/renderApp';
import { openTestSession } from '@testing/session';

test('the home screen has four tabs', async () => {
  const { session } = await openTestSession();
  renderApp(session, 'Tabs');
  expect(await screen.findAllByRole('tab')).toHaveLength(4);
});
