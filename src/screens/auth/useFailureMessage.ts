import { useTranslation } from 'react-i18next';

import type { Channel } from '@/api/account';
import { formatCountdown } from '@/domain/signIn';
import type { SignInStep } from '@/hooks/useSignIn';

/** Returns the text for the failure of a sign-in step, or null if it has not failed. */
export function useFailureMessage(
  { failureReason, waitSeconds }: SignInStep<never>,
  channel: Channel,
): string | null {
  const { t } = useTranslation('account');
  if (!failureReason) return null;
  if (failureReason === 'invalidRecipient') return t(`signIn.${channel}.invalid`);
  return t(`signIn.failures.${failureReason}`, { time: formatCountdown(waitSeconds) });
}
