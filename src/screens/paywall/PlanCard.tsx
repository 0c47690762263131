import { useTranslation } from 'react-i18next';

import { Badge, Column, OptionCard, Row, SelectionMark, Text } from '@/components/ui';
import { getMonthlyPrice, type Product } from '@/domain/vip';

export const PLAN_CARD_HEIGHT = 62;

function formatMonthlyPrice(product: Product, language: string): string {
  const price = getMonthlyPrice(product);
  return price.toLocaleString(language, {
    style: 'currency',
    currency: product.currencyCode,
    currencyDisplay: 'narrowSymbol',
    ...(Number.isInteger(price) && { minimumFractionDigits: 0 }),
  });
}

interface PlanCardProps {
  product: Product;
  /** Shown as a badge unless it is 0. */
  savingPercent: number;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({ product, savingPercent, selected, ...props }: PlanCardProps) {
  const { t, i18n } = useTranslation('vip');
  const { plan, displayPrice } = product;
  const name = t(`plans.${plan}`);
  const detail =
    plan === 'month'
      ? t('billedMonthly')
      : t('pricePerPeriod.month', { price: formatMonthlyPrice(product, i18n.language) });
  return (
    <OptionCard
      label={`${name}, ${t(`pricePerPeriod.${plan}`, { price: displayPrice })}`}
      selected={selected}
      minHeight={PLAN_CARD_HEIGHT}
      paddingY={8}
      {...props}
    >
      <SelectionMark selected={selected} />
      <Column flex={1}>
        <Row wrap gap={8}>
          <Text variant="strong">{name}</Text>
          {savingPercent > 0 && (
            <Badge tone="vip" label={t('saving', { percent: savingPercent })} />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      <Text variant="title">{displayPrice}</Text>
    </OptionCard>
  );
}
