import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Column, IconTile, Row, Text, VipBadge } from '@/components/ui';
import { formatRecipient } from '@/domain/signIn';
import { getVipStatus, isVip } from '@/domain/vip';
import { useAccount } from '@/hooks/useAccount';
import { formatDate } from '@/i18n/formatDate';

function Membership({ account }: { account: Account | null }) {
  const { t } = useTranslation('me');
  const date = account?.vipUntil && formatDate(account.vipUntil);
  return (
    <Row wrap gap={8}>
      {isVip(account) && <VipBadge locked={false} />}
      <Text variant="caption" color="onHeader">
        {account ? t(`membership.${getVipStatus(account)}`, { date }) : t('guestHint')}
      </Text>
    </Row>
  );
}

export function Profile() {
  const { t } = useTranslation('me');
  const account = useAccount();
  const recipient = account?.phone ?? account?.email;
  return (
    <Row gap={14} paddingTop={6}>
      <Column padding={3} radius="round" background="authCircle">
        <IconTile round icon="user" size={60} />
      </Column>
      <Column flex={1} gap={4}>
        <Text
          role="heading"
          variant={account?.email ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {recipient ? formatRecipient(recipient) : t('guest')}
        </Text>
        <Membership account={account} />
      </Column>
    </Row>
  );
}
