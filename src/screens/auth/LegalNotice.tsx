import { useTranslation } from 'react-i18next';

import { LegalLink } from '@/components/LegalLink';
import { Row, Text } from '@/components/ui';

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
