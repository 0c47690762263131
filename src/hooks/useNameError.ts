import { useTranslation } from 'react-i18next';

import { InvalidNameError } from '@/domain/names';

/** Returns a function that gives the message for an `InvalidNameError`, and undefined otherwise. */
export function useNameError(): (error: unknown) => string | undefined {
  const { t } = useTranslation('common');
  return (error) =>
    error instanceof InvalidNameError
      ? t(`nameProblems.${error.problem}`, { maxLength: error.maxLength })
      : undefined;
}
