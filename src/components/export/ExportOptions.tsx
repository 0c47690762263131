import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldLabel,
  Icon,
  OptionCard,
  Row,
  SelectionMark,
  StatusBanner,
  Text,
  VipBadge,
  type IconName,
} from '@/components/ui';
import type { UnfinishedPagePolicy } from '@/domain/exportPlan';
import type { ExportFormat } from '@/services/export/paperExport';
import { spacing } from '@/theme';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
  { format: 'pdf', icon: 'file' },
  { format: 'jpg', icon: 'image' },
  { format: 'word', icon: 'file-text' },
];

interface ChoiceProps<Value> {
  value: Value;
  isVip: boolean;
  onChange: (value: Value) => void;
}

function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap={6}>
      <FieldLabel>{label}</FieldLabel>
      <Row role="radiogroup" aria-label={label} gap={spacing.betweenButtons} align="stretch">
        {children}
      </Row>
    </Column>
  );
}

export function FormatOptions({ value, isVip, onChange }: ChoiceProps<ExportFormat>) {
  const { t } = useTranslation('exporting');
  return (
    <OptionGroup label={t('format.label')}>
      {FORMATS.map(({ format, icon }) => {
        const isLocked = format === 'word' && !isVip;
        const idleColor = isLocked ? 'textSecondary' : 'text';
        const color = format === value ? 'primaryText' : idleColor;
        return (
          <OptionCard
            key={format}
            label={t(`format.${format}`)}
            selected={format === value}
            locked={isLocked}
            onPress={() => onChange(format)}
            direction="column"
            flex={1}
            gap={3}
            paddingX={4}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="strong" color={color}>
              {t(`format.${format}`)}
            </Text>
            {isLocked ? (
              <VipBadge />
            ) : (
              <Text variant="tool" color="textSecondary" align="center">
                {t(`format.${format}Hint`)}
              </Text>
            )}
          </OptionCard>
        );
      })}
    </OptionGroup>
  );
}

interface TextOptionProps {
  label: string;
  selected: boolean;
  locked?: boolean;
  onPress: () => void;
}

function TextOption({ label, selected, locked, ...props }: TextOptionProps) {
  return (
    <OptionCard label={label} selected={selected} locked={locked} flex={1} gap={6} {...props}>
      <Text variant="control" color={selected ? 'primaryText' : 'textSecondary'} flex={1}>
        {label}
      </Text>
      {locked ? <VipBadge /> : <SelectionMark selected={selected} size={20} />}
    </OptionCard>
  );
}

/** `value` is true for HD. */
export function QualityOptions({ value, isVip, onChange }: ChoiceProps<boolean>) {
  const { t } = useTranslation('exporting');
  return (
    <OptionGroup label={t('quality.label')}>
      <TextOption label={t('quality.standard')} selected={!value} onPress={() => onChange(false)} />
      <TextOption
        label={t('quality.hd')}
        selected={value}
        locked={!isVip}
        onPress={() => onChange(true)}
      />
    </OptionGroup>
  );
}

interface UnfinishedPageOptionsProps {
  pageCount: number;
  value: UnfinishedPagePolicy | null;
  onChange: (policy: UnfinishedPagePolicy) => void;
}

export function UnfinishedPageOptions({ pageCount, value, onChange }: UnfinishedPageOptionsProps) {
  const { t } = useTranslation('exporting');
  return (
    <StatusBanner
      icon="clock"
      title={t('unfinished.title', { count: pageCount })}
      message={t('unfinished.message')}
    >
      <Row role="radiogroup" gap={8} align="stretch">
        {(['omit', 'original'] as const).map((policy) => (
          <TextOption
            key={policy}
            label={t(`unfinished.${policy}`)}
            selected={policy === value}
            onPress={() => onChange(policy)}
          />
        ))}
      </Row>
    </StatusBanner>
  );
}
