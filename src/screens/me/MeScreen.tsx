import { useTranslation } from 'react-i18next';

import {
  AnimatedEntrance,
  Card,
  GradientHeader,
  Screen,
  ScrollBody,
  StatRow,
} from '@/components/ui';
import { useMistakeCounts } from '@/hooks/useMistakes';
import { usePaperTotals } from '@/hooks/usePapers';
import { spacing } from '@/theme';

import { AccountActions } from './AccountActions';
import { Profile } from './Profile';
import { Settings } from './Settings';
import { StorageMeter } from './StorageMeter';
import { SyncStatus } from './SyncStatus';

const UNKNOWN_COUNT = '–';

function Totals() {
  const { t } = useTranslation('me');
  const paperTotals = usePaperTotals().data;
  const mistakeCounts = useMistakeCounts().data;
  return (
    <StatRow
      stats={[
        { label: t('papers'), value: paperTotals?.paperCount ?? UNKNOWN_COUNT },
        { label: t('mistakes'), value: mistakeCounts?.total ?? UNKNOWN_COUNT },
        { label: t('mastered'), value: mistakeCounts?.mastered ?? UNKNOWN_COUNT },
      ]}
    />
  );
}

export function MeScreen() {
  return (
    <Screen>
      <GradientHeader overlap={<Totals />}>
        <Profile />
      </GradientHeader>
      <ScrollBody contentContainerStyle={{ paddingTop: spacing.betweenCards }}>
        <AnimatedEntrance>
          <Card gap={14} paddingY={14}>
            <SyncStatus />
            <StorageMeter />
          </Card>
        </AnimatedEntrance>
        <AnimatedEntrance index={1}>
          <Settings />
        </AnimatedEntrance>
        <AnimatedEntrance index={2}>
          <AccountActions />
        </AnimatedEntrance>
      </ScrollBody>
    </Screen>
  );
}
