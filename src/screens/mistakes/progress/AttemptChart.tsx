import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Row, SectionHeader, Text } from '@/components/ui';
import { getAxisTicks, type DayTally } from '@/domain/practiceChart';
import { formatDate, formatMonthDay } from '@/i18n/formatDate';
import type { ColorName } from '@/theme';

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 28;
const LABEL_HEIGHT = 14;
const LABEL_WIDTH = 52;
const MAX_BAR_WIDTH = 24;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <Row gap={5}>
      <Column width={10} height={10} background={color} style={{ borderRadius: 3 }} />
      <Text variant="tool" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function GridLines({ ticks }: { ticks: number[] }) {
  return (
    <Column
      aria-hidden
      justify="space-between"
      height={PLOT_HEIGHT + LABEL_HEIGHT}
      style={{ position: 'absolute', top: -LABEL_HEIGHT / 2, left: 0, right: 0 }}
    >
      {[...ticks].reverse().map((tick) => (
        <Row key={tick} height={LABEL_HEIGHT}>
          <Column width={AXIS_WIDTH}>
            <Text variant="micro" color="textMuted" allowFontScaling={false}>
              {tick}
            </Text>
          </Column>
          <Column flex={1}>
            <Divider />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

interface DayBarProps {
  day: DayTally;
  /** The count at the top of the plot. */
  maximum: number;
  label: string | null;
  isToday: boolean;
}

function DayBar({ day: { date, rightCount, wrongCount }, maximum, label, isToday }: DayBarProps) {
  const { t } = useTranslation('mistakes');
  const getHeight = (count: number) => (count / maximum) * PLOT_HEIGHT;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('progress.day', { date: formatDate(date), rightCount, wrongCount })}
      flex={1}
      align="center"
      gap={8}
    >
      <Column
        justify="flex-end"
        width="64%"
        height={PLOT_HEIGHT}
        style={{ maxWidth: MAX_BAR_WIDTH }}
      >
        <Column clip height={getHeight(rightCount + wrongCount)} radius="thumbnail">
          <Column flex={wrongCount} background="chartNegative" />
          {rightCount > 0 && wrongCount > 0 && <Column height={2} />}
          <Column flex={rightCount} background="primary" />
        </Column>
      </Column>
      <Column width={LABEL_WIDTH} height={LABEL_HEIGHT}>
        <Text
          variant="micro"
          color={isToday ? 'primaryText' : 'textMuted'}
          align="center"
          allowFontScaling={false}
        >
          {label}
        </Text>
      </Column>
    </Column>
  );
}

/** Right and wrong attempts, stacked, for each of `days`. The last day is today. */
export function AttemptChart({ days }: { days: DayTally[] }) {
  const { t } = useTranslation('mistakes');
  const highestCount = Math.max(
    ...days.map(({ rightCount, wrongCount }) => rightCount + wrongCount),
  );
  const ticks = getAxisTicks(highestCount);

  function getLabel(date: Date, daysAgo: number): string | null {
    if (daysAgo === 0) return t('day.today');
    if (days.length <= WEEKDAYS.length) return t(`day.${WEEKDAYS[date.getDay()]!}`);
    return daysAgo % WEEKDAYS.length === 0 ? formatMonthDay(date) : null;
  }

  return (
    <Card gap={22}>
      <SectionHeader title={t('progress.chart')}>
        <Row aria-hidden gap={12}>
          <LegendItem color="primary" label={t('attempt.right')} />
          <LegendItem color="chartNegative" label={t('attempt.wrong')} />
        </Row>
      </SectionHeader>
      <Column>
        <GridLines ticks={ticks} />
        <Row align="flex-start" style={{ marginLeft: AXIS_WIDTH }}>
          {days.map((day, index) => {
            const daysAgo = days.length - 1 - index;
            return (
              <DayBar
                key={daysAgo}
                day={day}
                maximum={Math.max(...ticks)}
                label={getLabel(day.date, daysAgo)}
                isToday={daysAgo === 0}
              />
            );
          })}
        </Row>
        {highestCount === 0 && (
          <Column
            center
            height={PLOT_HEIGHT}
            style={{ position: 'absolute', left: AXIS_WIDTH, right: 0 }}
          >
            <Text variant="caption" color="textSecondary" align="center">
              {t('progress.noAttempts')}
            </Text>
          </Column>
        )}
      </Column>
    </Card>
  );
}
