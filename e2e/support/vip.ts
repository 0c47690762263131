import type { App } from './app';

/** Gives the app's account an annual subscription. A guest signs in as a new account first. */
export function grantVip(app: App): Promise<void> {
  return app.control('seedSubscription');
}
