import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredThumbnail } from '@/components/page/PageImage';
import {
  BottomPanel,
  Button,
  Column,
  FieldError,
  IconTile,
  OptionCard,
  ScrollBody,
  SelectionMark,
  StatusBanner,
  Text,
  VipBadge,
} from '@/components/ui';
import type { PaperMode } from '@/domain/page';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import type { Page } from '@/services/pages/pages';
import { convertPages, getDefaultChoice } from '@/services/word/wordPages';
import { useIsCompactHeight } from '@/theme';

const CHOICES = [
  { value: 'erase', icon: 'eraser' },
  { value: 'keep', icon: 'edit-3' },
] as const;

interface HandwritingChoiceViewProps {
  pages: Page[];
  mode: PaperMode;
  replacesEdits?: boolean;
  onStarted?: () => void;
  onCancel?: () => void;
}

/** Asks whether to erase handwriting first, and starts the conversion of `pages`. */
export function HandwritingChoiceView(props: HandwritingChoiceViewProps) {
  const { pages, mode, replacesEdits, onStarted, onCancel } = props;
  const { t } = useTranslation(['word', 'common']);
  const isVip = useIsVip();
  const isCompact = useIsCompactHeight();
  const [choice, setChoice] = useState(getDefaultChoice(mode));
  const conversion = useLocalMutation(async (workspace) => {
    await convertPages(workspace, { pages, mode, choice });
    onStarted?.();
  });
  const convert = useVipGate(() => conversion.mutate());

  return (
    <>
      <ScrollBody gap={18} contentContainerStyle={{ justifyContent: 'center', paddingBottom: 16 }}>
        {!isCompact && (
          <Column alignSelf="center" radius="page" shadow="page">
            <StoredThumbnail hash={pages[0]?.originalHash} width={onCancel ? 110 : 190} />
          </Column>
        )}
        <Column gap={6}>
          <Text role="heading" variant="title" align="center">
            {t('choice.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('choice.message')}
          </Text>
        </Column>
        <Column role="radiogroup" gap={10}>
          {CHOICES.map(({ value, icon }) => (
            <OptionCard
              key={value}
              label={t(`choice.${value}.title`)}
              selected={choice === value}
              onPress={() => setChoice(value)}
            >
              <IconTile icon={icon} tone={choice === value ? 'solid' : 'neutral'} />
              <Column flex={1}>
                <Text variant="strong">{t(`choice.${value}.title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`choice.${value}.message`)}
                </Text>
              </Column>
              <SelectionMark selected={choice === value} />
            </OptionCard>
          ))}
        </Column>
      </ScrollBody>
      <BottomPanel>
        {replacesEdits && <StatusBanner message={t('choice.replacesEdits')} />}
        {conversion.isError && <FieldError message={t('choice.failed')} />}
        <Button
          icon="file-text"
          label={t('choice.convert', { count: pages.length })}
          trailing={!isVip && <VipBadge locked />}
          busy={conversion.isPending}
          onPress={() => convert()}
        />
        {onCancel && (
          <Button size="small" variant="plain" label={t('common:cancel')} onPress={onCancel} />
        )}
      </BottomPanel>
    </>
  );
}
