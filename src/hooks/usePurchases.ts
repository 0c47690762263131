import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product, VipPlan } from '@/domain/vip';
import {
  PurchaseError,
  purchasePlan,
  restorePurchases,
  type PurchaseFailure,
  type PurchaseOutcome,
} from '@/services/vip/purchases';

import { useSignInGate } from './useAccount';
import { useSession, useWorkspace } from './useSession';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useWorkspace().platform;
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const products = await billing.products();
      if (products.length === 0) throw new Error('The store offers none of the VIP plans');
      return products;
    },
    // A purchase changes the trial offers, so each Paywall loads them anew.
    gcTime: 0,
  });
}

type PurchaseRequest = VipPlan | 'restore';

export interface PurchaseFlow {
  purchase(plan: VipPlan): void;
  restore(): void;
  activeRequest: PurchaseRequest | null;
  /** How the last request ended. */
  result: PurchaseOutcome | PurchaseFailure | null;
}

function getFailure(error: Error): PurchaseFailure {
  return error instanceof PurchaseError ? error.failure : 'paymentFailed';
}

/** Both actions sign the user in first if necessary, and then continue. */
export function usePurchaseFlow(): PurchaseFlow {
  const session = useSession();
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request === 'restore' ? restorePurchases(session) : purchasePlan(session, request),
  });
  const start = useSignInGate((request: PurchaseRequest) => mutate(request));
  return {
    purchase: start,
    restore: () => start('restore'),
    activeRequest: isPending ? variables : null,
    result: error ? getFailure(error) : (data ?? null),
  };
}
