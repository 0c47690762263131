import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import type { Page } from '@/services/pages/pages';
import { MIN_TOUCH_SIZE } from '@/theme';

interface SpotsButtonProps {
  count: number;
  onPress: () => void;
}

export function SpotsButton({ count, onPress }: SpotsButtonProps) {
  const { t } = useTranslation('result');
  const label = t('result.spots', { count });
  return (
    <Touchable
      center
      aria-label={label}
      direction="row"
      gap={8}
      minHeight={MIN_TOUCH_SIZE}
      paddingX={16}
      radius="round"
      background="warningSoft"
      onPress={onPress}
    >
      <Icon name="crosshair" size={17} color="warning" />
      <Text variant="control" color="warning">
        {label}
      </Text>
      <Icon name="chevron-right" size={17} color="warning" />
    </Touchable>
  );
}

/** Opens the spots where the eraser was least certain. Renders nothing if there are none. */
export function SpotsBanner({ page }: { page: Page }) {
  const navigation = useNavigation();
  if (page.spots.length === 0) return null;
  return (
    <Column align="center" paddingBottom={10}>
      <SpotsButton
        count={page.spots.length}
        onPress={() =>
          navigation.navigate('TouchUp', { target: 'page', id: page.id, showSpots: true })
        }
      />
    </Column>
  );
}
