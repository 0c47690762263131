import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallback } from '@/components/RecordFallback';
import { AnimatedEntrance, Divider, Row, ScrollBody, Text } from '@/components/ui';
import { useMistake } from '@/hooks/useMistakes';

import { AnswerCard } from '../shared/AnswerCard';
import { BlankStatus } from '../shared/BlankStatus';
import { MasteryBadge } from '../shared/MasteryBadge';
import { QuestionCard } from '../shared/QuestionCard';
import { VersionSwitch } from '../shared/VersionSwitch';

/** One step of a practice. The answered crop appears only on request, even without a blank. */
export function PracticeQuestion({ mistakeId }: { mistakeId: string }) {
  const { t } = useTranslation('mistakes');
  const query = useMistake(mistakeId);
  const [isWorkShown, setIsWorkShown] = useState(false);
  const mistake = query.data;

  if (!mistake) return <RecordFallback kind="mistake" queries={[query]} />;

  const { answerText, note, blankHash } = mistake;
  const blankVersion = blankHash ? 'blank' : null;
  return (
    <ScrollBody>
      <AnimatedEntrance>
        <QuestionCard mistake={mistake} version={isWorkShown ? 'answered' : blankVersion}>
          {!blankHash && (
            <>
              <BlankStatus mistake={mistake} />
              <Divider />
            </>
          )}
          <VersionSwitch
            label={t('practice.showWork')}
            hint={t('practice.showWorkHint')}
            value={isWorkShown}
            onChange={setIsWorkShown}
          />
        </QuestionCard>
      </AnimatedEntrance>
      {(answerText || note) && (
        <AnimatedEntrance index={1}>
          <AnswerCard answerText={answerText} note={note} />
        </AnimatedEntrance>
      )}
      <Row gap={12} paddingX={4} paddingTop={4}>
        <Text variant="caption" color="textMuted" flex={1}>
          {t('practice.hint')}
        </Text>
        <MasteryBadge state={mistake} />
      </Row>
    </ScrollBody>
  );
}
