import { useTranslation } from 'react-i18next';

import { Badge, Column, Row } from '@/components/ui';
import { getMastery, MASTERY_STREAK, type Mastery, type PracticeState } from '@/domain/mastery';
import type { Tone } from '@/theme';

const MASTERY_TONES: Record<Mastery, Tone> = {
  new: 'neutral',
  practising: 'info',
  mastered: 'primary',
};

export function MasteryLabel({ state }: { state: PracticeState }) {
  const { t } = useTranslation('mistakes');
  const mastery = getMastery(state);
  return <Badge tone={MASTERY_TONES[mastery]} label={t(`mastery.${mastery}`)} />;
}

/** The mastery state in words, followed by a dot for each step of the streak. */
export function MasteryBadge({ state }: { state: PracticeState }) {
  return (
    <Row gap={7}>
      <MasteryLabel state={state} />
      <Row aria-hidden gap={3}>
        {Array.from({ length: MASTERY_STREAK }, (_, index) => (
          <Column
            key={index}
            width={8}
            height={8}
            radius="round"
            background={index < state.correctStreak ? 'primary' : 'transparent'}
            borderColor={index < state.correctStreak ? 'primary' : 'borderStrong'}
            borderWidth={1.5}
          />
        ))}
      </Row>
    </Row>
  );
}
