import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLink } from '@/components/LegalLink';
import {
  BottomPanel,
  Button,
  Column,
  HeaderPill,
  Row,
  ScrollBody,
  Skeleton,
  SkeletonList,
  StatusBanner,
  Text,
} from '@/components/ui';
import {
  getSavingPercent,
  getVipStatus,
  VIP_PLANS,
  type Product,
  type VipPlan,
} from '@/domain/vip';
import { useAccount } from '@/hooks/useAccount';
import { useProducts, usePurchaseFlow, type PurchaseFlow } from '@/hooks/usePurchases';
import { formatDate } from '@/i18n/formatDate';
import { spacing, useIsCompactWidth } from '@/theme';

import { BenefitGrid } from './BenefitGrid';
import { PaywallHeader } from './PaywallHeader';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';
import { PurchaseNotice } from './PurchaseNotice';

function PurchaseControls({ product, flow }: { product: Product; flow: PurchaseFlow }) {
  const { t } = useTranslation('vip');
  const { plan, trial, displayPrice } = product;
  const price = t(`pricePerPeriod.${plan}`, { price: displayPrice });
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {trial
          ? t('trialTerms', {
              price,
              length: t(`trialLength.${trial.unit}`, { count: trial.count }),
            })
          : t('paidTerms', { price })}
      </Text>
      <Button
        label={
          trial
            ? t(`startTrial.${trial.unit}`, { length: trial.count })
            : t('subscribe', { price: displayPrice })
        }
        busy={flow.activeRequest === plan}
        disabled={flow.activeRequest === 'restore'}
        onPress={() => flow.purchase(plan)}
      />
    </>
  );
}

/** The Paywall of a user who is not VIP. */
export function OfferView({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['vip', 'common']);
  const account = useAccount();
  const isCompact = useIsCompactWidth();
  const expiredAt = getVipStatus(account) === 'expired' && account?.vipUntil;
  const { data: products = [], isError, isPending, refetch } = useProducts();
  const flow = usePurchaseFlow();
  const [chosenPlan, setChosenPlan] = useState<VipPlan | null>(null);
  const selectedProduct = products.find(({ plan }) => plan === chosenPlan) ?? products[0];
  const isBusy = flow.activeRequest !== null;

  return (
    <>
      <PaywallHeader
        badge={expiredAt ? t('expired', { date: formatDate(expiredAt) }) : t('badge')}
        headline={t(expiredAt ? 'expiredHeadline' : 'headline')}
        onClose={onClose}
        actions={
          <HeaderPill
            label={t(flow.activeRequest === 'restore' ? 'restoring' : 'restore')}
            aria-busy={flow.activeRequest === 'restore'}
            disabled={isBusy}
            onPress={flow.restore}
          />
        }
      />
      <ScrollBody gap={spacing.card} contentContainerStyle={{ paddingBottom: spacing.card }}>
        {/* In one column, the benefits would push the plans out of view. */}
        {!isCompact && <BenefitGrid />}
        {isPending && <SkeletonList rowCount={VIP_PLANS.length} rowHeight={PLAN_CARD_HEIGHT} />}
        {isError && (
          <StatusBanner
            tone="danger"
            icon="wifi-off"
            title={t('storeUnreachable.title')}
            message={t('storeUnreachable.message')}
          />
        )}
        {selectedProduct && (
          <>
            <Column role="radiogroup" gap={8}>
              {products.map((product) => (
                <PlanCard
                  key={product.plan}
                  product={product}
                  savingPercent={product.plan === 'year' ? getSavingPercent(product, products) : 0}
                  selected={product === selectedProduct}
                  disabled={isBusy && product !== selectedProduct}
                  onPress={() => setChosenPlan(product.plan)}
                />
              ))}
            </Column>
            <Text variant="tool" color="textMuted" align="center">
              {t('renewalTerms')}
            </Text>
          </>
        )}
        {isCompact && <BenefitGrid />}
      </ScrollBody>
      <BottomPanel>
        <PurchaseNotice flow={flow} />
        {selectedProduct && <PurchaseControls product={selectedProduct} flow={flow} />}
        {isError && (
          <Button icon="refresh-cw" label={t('common:retry')} onPress={() => refetch()} />
        )}
        {isPending && <Skeleton height={82} radius="button" />}
        <Row center gap={24} style={{ marginVertical: -8 }}>
          <LegalLink page="terms" />
          <LegalLink page="privacy" />
        </Row>
      </BottomPanel>
    </>
  );
}
