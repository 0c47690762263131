import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  IconTile,
  PaperIllustration,
  Row,
  ScrollBody,
  Text,
} from '@/components/ui';
import { useIsCompactHeight } from '@/theme';

const STEPS = [
  { key: 'scan', icon: 'camera' },
  { key: 'mark', icon: 'crop' },
  { key: 'practise', icon: 'repeat' },
] as const;

export function EmptyNotebook() {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  return (
    <ScrollBody>
      <EmptyState
        compact
        illustration={<PaperIllustration icon="target" width={isCompact ? 120 : 220} />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          icon: 'camera',
          onPress: () => navigation.navigate('Capture', { mode: 'mistake' }),
        }}
      >
        <Card paddingX={8}>
          <Row align="flex-start" gap={4}>
            {STEPS.map(({ key, icon }) => (
              <Column key={key} flex={1} align="center" gap={8}>
                <IconTile round icon={icon} />
                <Text variant="label" color="textSecondary" align="center">
                  {t(`empty.steps.${key}`)}
                </Text>
              </Column>
            ))}
          </Row>
        </Card>
      </EmptyState>
    </ScrollBody>
  );
}
