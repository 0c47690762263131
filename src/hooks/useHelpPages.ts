import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';

import { useResolvedLanguage } from './usePreferences';
import { useWorkspace } from './useSession';

export type HelpPage = 'help' | 'privacy' | 'terms';

/** Returns a function that opens one of the server's pages in the in-app browser. */
export function useOpenHelpPage(): (page: HelpPage) => void {
  const { t } = useTranslation('account');
  const { apiUrl } = useWorkspace().platform;
  const language = useResolvedLanguage();
  const showToast = useToast();
  return (page) => {
    openBrowserAsync(`${apiUrl}/${page}?lang=${language}`).catch(() => {
      showToast({ message: t('help.openFailed'), tone: 'error' });
    });
  };
}
