import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldLabel, IconTile, Text, Touchable } from '@/components/ui';
import type { Mistake } from '@/services/mistakes/mistakes';

function LabelledText({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap={2}>
      <FieldLabel>{label}</FieldLabel>
      {children}
    </Column>
  );
}

/** The answer, and the note that may give it away. Both are hidden until the card is pressed. */
export function AnswerCard({ answerText, note }: Pick<Mistake, 'answerText' | 'note'>) {
  const { t } = useTranslation('mistakes');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Touchable
      aria-label={isRevealed ? undefined : t('answer.show')}
      aria-expanded={isRevealed}
      accessibilityHint={isRevealed ? t('answer.hide') : undefined}
      onPress={() => setIsRevealed(!isRevealed)}
      direction="row"
      align="center"
      gap={12}
      paddingX={16}
      paddingY={13}
      radius="card"
      background="surface"
      shadow="card"
    >
      <Column flex={1} gap={10}>
        {!isRevealed && (
          <LabelledText label={t(answerText ? 'fields.answer' : 'fields.note')}>
            <Text variant="strong" color="primaryText">
              {t('answer.tapToShow')}
            </Text>
          </LabelledText>
        )}
        {isRevealed && answerText && (
          <LabelledText label={t('fields.answer')}>
            <Text variant="heading" color="primaryText">
              {answerText}
            </Text>
          </LabelledText>
        )}
        {isRevealed && note && (
          <LabelledText label={t('fields.note')}>
            <Text color="textSecondary">{note}</Text>
          </LabelledText>
        )}
      </Column>
      <IconTile round icon={isRevealed ? 'eye-off' : 'eye'} tone="neutral" />
    </Touchable>
  );
}
