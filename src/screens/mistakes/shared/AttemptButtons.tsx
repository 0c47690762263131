import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { spacing } from '@/theme';

export function AttemptButtons({ onAttempt }: { onAttempt: (correct: boolean) => void }) {
  const { t } = useTranslation('mistakes');

  function reportAttempt(correct: boolean): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onAttempt(correct);
  }

  return (
    <Row gap={spacing.betweenButtons} align="stretch">
      <Button
        flex={1}
        paddingX={8}
        variant="destructive"
        icon="x"
        label={t('attempt.gotWrong')}
        onPress={() => reportAttempt(false)}
      />
      <Button
        flex={1}
        paddingX={8}
        icon="check"
        label={t('attempt.gotRight')}
        onPress={() => reportAttempt(true)}
      />
    </Row>
  );
}
