import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  Divider,
  FieldLabel,
  Icon,
  IconTile,
  Row,
  Text,
} from '@/components/ui';
import { getDueDate, getMastery, MASTERY_STREAK, type PracticeState } from '@/domain/mastery';
import { useToday } from '@/hooks/usePractice';
import { formatDate, formatTime } from '@/i18n/formatDate';
import type { Attempt } from '@/services/mistakes/practice';

import { MasteryLabel } from '../shared/MasteryBadge';

const COLLAPSED_ATTEMPT_COUNT = 5;

function StreakSteps({ correctStreak }: { correctStreak: number }) {
  return (
    <Row aria-hidden gap={5}>
      {Array.from({ length: MASTERY_STREAK }, (_, index) =>
        index < correctStreak ? (
          <IconTile key={index} round icon="check" tone="solid" size={32} />
        ) : (
          <Column
            key={index}
            dashed
            width={32}
            height={32}
            radius="round"
            borderColor="borderStrong"
            borderWidth={1.5}
          />
        ),
      )}
    </Row>
  );
}

function AttemptRow({ attempt: { correct, at }, today }: { attempt: Attempt; today: Date }) {
  const { t } = useTranslation('mistakes');
  const result = t(correct ? 'attempt.right' : 'attempt.wrong');
  const day =
    [t('day.today'), t('day.yesterday')][differenceInCalendarDays(today, at)] ?? formatDate(at);
  const time = t('history.time', { day, time: formatTime(at) });
  return (
    <Row accessible role="listitem" aria-label={`${result}, ${time}`} gap={10} minHeight={40}>
      <IconTile
        round
        icon={correct ? 'check' : 'x'}
        tone={correct ? 'primary' : 'danger'}
        size={26}
      />
      <Text variant="row" flex={1}>
        {result}
      </Text>
      <Text variant="caption" color="textMuted">
        {time}
      </Text>
    </Row>
  );
}

function DueLine({ state, today }: { state: PracticeState; today: Date }) {
  const { t } = useTranslation('mistakes');
  const dueDate = getDueDate(state, today);
  const dayCount = Math.max(0, differenceInCalendarDays(dueDate, today));
  const text =
    [t('due.title'), t('due.tomorrow')][dayCount] ?? t('due.on', { date: formatDate(dueDate) });
  return (
    <Row wrap gap={6}>
      <MasteryLabel state={state} />
      <Icon name="calendar" size={14} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

interface HistoryCardProps {
  state: PracticeState;
  /** Newest first. */
  attempts: Attempt[];
  onUndo: (attemptId: string) => void;
}

export function HistoryCard({ state, attempts, onUndo }: HistoryCardProps) {
  const { t } = useTranslation('mistakes');
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { correctStreak } = state;
  const isMastered = getMastery(state) === 'mastered';
  const [lastAttempt] = attempts;
  const shownAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  return (
    <Card gap={12} paddingBottom={lastAttempt ? 8 : 16}>
      <Row gap={12}>
        <Column flex={1} aria-live="polite">
          <Text variant="heading">
            {t(isMastered ? 'streak.complete' : 'streak.partial', {
              correctStreak,
              target: MASTERY_STREAK,
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {isMastered
              ? t('streak.mastered')
              : t('streak.remaining', { count: MASTERY_STREAK - correctStreak })}
          </Text>
        </Column>
        <StreakSteps correctStreak={correctStreak} />
      </Row>
      <DueLine state={state} today={today} />
      {lastAttempt && (
        <Column>
          <Divider />
          <Row justify="space-between">
            <FieldLabel>{t('history.title')}</FieldLabel>
            <Button
              size="small"
              variant="plain"
              icon="corner-up-left"
              paddingX={0}
              label={t('history.undoLast')}
              onPress={() => onUndo(lastAttempt.id)}
            />
          </Row>
          <Column role="list">
            {shownAttempts.map((attempt) => (
              <AttemptRow key={attempt.id} attempt={attempt} today={today} />
            ))}
          </Column>
          {shownAttempts.length < attempts.length && (
            <Button
              size="small"
              variant="plain"
              label={t('history.showAll', { total: attempts.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}
