import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * Waits for work that updates the screen. An async act() or userEvent would yield to timers at the
 * end of its scope, where an update from the sync engine or the navigator causes a warning.
 */
export async function waitForTask(task: Promise<unknown>): Promise<void> {
  await waitFor(() => task);
}

/** Waits for an enabled control and presses it. Of several, the last one lies on top. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
  // Flushes the microtasks that the press queued.
  await waitForTask(Promise.resolve());
}
