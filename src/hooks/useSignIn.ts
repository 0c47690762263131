import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Channel, CodeVerification } from '@/api/account';
import { describeSignInFailure, type SignInFailure } from '@/services/session/signInFailure';

import { useCountdown } from './useCountdown';
import { useResolvedLanguage } from './usePreferences';
import { useSession } from './useSession';

export interface CodeTarget {
  channel: Channel;
  recipient: string;
}

export interface SentCode extends CodeTarget {
  validMinutes: number;
  /** When another code may be requested, in milliseconds since the epoch. */
  resendAt: number;
}

export interface SignInStep<Input> {
  submit(input: Input): void;
  isPending: boolean;
  /** A rate limit clears itself when its wait is over. */
  failureReason: SignInFailure['reason'] | null;
  waitSeconds: number;
  clearFailure(): void;
}

function useSignInStep<Input, Result>(
  send: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): SignInStep<Input> {
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const waitSeconds = useCountdown(failure?.retryAt ?? 0);
  const mutation = useMutation({ mutationFn: (input: Input) => send(input) });
  const isWaitOver = failure?.reason === 'rateLimited' && waitSeconds === 0;
  return {
    submit(input) {
      if (mutation.isPending) return;
      setFailure(null);
      mutation.mutate(input, {
        onSuccess: (result) => onSuccess?.(result),
        onError: (error) => setFailure(describeSignInFailure(error)),
      });
    },
    isPending: mutation.isPending,
    failureReason: failure && !isWaitOver ? failure.reason : null,
    waitSeconds,
    clearFailure: () => setFailure(null),
  };
}

export function useCodeRequest(onSent: (sentCode: SentCode) => void): SignInStep<CodeTarget> {
  const session = useSession();
  const language = useResolvedLanguage();
  const sentCodes = useRef(new Map<string, SentCode>());
  return useSignInStep(async ({ channel, recipient }: CodeTarget): Promise<SentCode> => {
    const previousCode = sentCodes.current.get(recipient);
    // The user has come back from the code screen, and the server would refuse another code yet.
    if (previousCode && Date.now() < previousCode.resendAt) return previousCode;
    const delivery = await session.requestCode({ channel, recipient, language });
    const sentCode = {
      channel,
      recipient: delivery.recipient,
      validMinutes: Math.round(delivery.expiresInSeconds / 60),
      resendAt: Date.now() + delivery.resendAfterSeconds * 1000,
    };
    sentCodes.current.set(recipient, sentCode);
    return sentCode;
  }, onSent);
}

export function useCodeVerification(): SignInStep<CodeVerification> {
  return useSignInStep(useSession().signIn);
}
