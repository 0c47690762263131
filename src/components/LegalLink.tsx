import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/ui';
import { useOpenHelpPage } from '@/hooks/useHelpPages';
import { MIN_TOUCH_SIZE } from '@/theme';

export function LegalLink({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation('account');
  const openHelpPage = useOpenHelpPage();
  return (
    <Touchable
      center
      role="link"
      minHeight={MIN_TOUCH_SIZE}
      minWidth={MIN_TOUCH_SIZE}
      paddingX={3}
      onPress={() => openHelpPage(page)}
    >
      <Text underline variant="tool" color="textMuted">
        {t(`help.${page}`)}
      </Text>
    </Touchable>
  );
}
