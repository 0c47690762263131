import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import {
  Badge,
  BottomPanel,
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  Row,
  ScrollBody,
  SectionHeader,
  Text,
  useToast,
} from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import { formatDate } from '@/i18n/formatDate';
import { spacing } from '@/theme';

import { BenefitGrid } from './BenefitGrid';
import { PaywallHeader } from './PaywallHeader';

function SubscriptionCard({ account: { vipPlan, vipUntil, inTrial } }: { account: Account }) {
  const { t } = useTranslation('vip');
  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile icon="award" tone="vip" size={44} />
        <Column flex={1}>
          <Text variant="heading">
            {vipPlan ? t('member.plan', { plan: t(`plans.${vipPlan}`) }) : t('badge')}
          </Text>
          {vipUntil && (
            <Text variant="caption" color="textSecondary">
              {t(inTrial ? 'member.trialUntil' : 'member.activeUntil', {
                date: formatDate(vipUntil),
              })}
            </Text>
          )}
        </Column>
        {inTrial ? (
          <Badge tone="info" icon="clock" label={t('member.trialBadge')} />
        ) : (
          <Badge tone="primary" icon="check" label={t('member.activeBadge')} />
        )}
      </Row>
      <Divider />
      <Text variant="caption" color="textMuted">
        {t('renewalTerms')}
      </Text>
    </Card>
  );
}

/** The Paywall of a member: the current subscription. */
export function MembershipView({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation('vip');
  const { billing } = useWorkspace().platform;
  const showToast = useToast();

  function openManagementPage() {
    billing.openManagementPage().catch(() => {
      showToast({ message: t('member.manageFailed'), tone: 'error' });
    });
  }

  return (
    <>
      <PaywallHeader badge={t('badge')} headline={t('memberHeadline')} onClose={onClose} />
      <ScrollBody gap={spacing.card}>
        <SubscriptionCard account={account} />
        <SectionHeader title={t('member.included')} />
        <BenefitGrid />
      </ScrollBody>
      <BottomPanel>
        <Button
          variant="tonal"
          icon="external-link"
          label={t('member.manage')}
          onPress={openManagementPage}
        />
      </BottomPanel>
    </>
  );
}
