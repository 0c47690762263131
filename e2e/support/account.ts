import type { App } from './app';

/** Signs in without the screens, and returns the new account's e-mail address. */
export function signInNewAccount(app: App): Promise<string> {
  return app.control('signInWithTestCode');
}
