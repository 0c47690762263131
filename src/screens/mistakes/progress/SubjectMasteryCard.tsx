import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, SectionHeader, SubjectIcon, Text } from '@/components/ui';
import type { SubjectMastery } from '@/services/mistakes/practice';

export function SubjectMasteryCard({ subjects }: { subjects: SubjectMastery[] }) {
  const { t } = useTranslation(['mistakes', 'common']);
  const overall = {
    mastered: subjects.reduce((sum, { masteredCount }) => sum + masteredCount, 0),
    total: subjects.reduce((sum, { count }) => sum + count, 0),
  };
  return (
    <Card gap={14}>
      <SectionHeader title={t('progress.bySubject')}>
        <Text variant="label" color="textMuted">
          {t('progress.share', overall)}
        </Text>
      </SectionHeader>
      {subjects.map(({ subject, count, masteredCount }) => (
        <Row key={subject} gap={12}>
          <SubjectIcon subject={subject} size={34} />
          <Column flex={1} gap={6}>
            <Row gap={8} justify="space-between">
              <Text variant="control">{t(`common:subjects.${subject}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t('progress.share', { mastered: masteredCount, total: count })}
              </Text>
            </Row>
            <ProgressBar
              label={t(`common:subjects.${subject}`)}
              value={masteredCount / count}
              color={subject}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
