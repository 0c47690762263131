import { useTranslation } from 'react-i18next';

import { Row, Text, Touchable } from '@/components/ui';
import { useOpenHelpPage } from '@/hooks/useHelpPages';
import { MIN_TOUCH_SIZE } from '@/theme';

function LegalLink({ page }: { page: 'terms' | 'privacy' }) {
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

export function LegalNotice() {
  const { t } = useTranslation('account');
  return (
    <Row wrap center style={{ marginVertical: -8 }}>
      <Text variant="tool" color="textMuted">
        {t('signIn.legalPrefix')}
      </Text>
      <Row>
        <LegalLink page="terms" />
        <Text variant="tool" color="textMuted">
          {t('signIn.legalConjunction')}
        </Text>
        <LegalLink page="privacy" />
      </Row>
    </Row>
  );
}
