import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, GradientHeader, Icon, Row, SamplePaper, Text, VipBadge } from '@/components/ui';

const ILLUSTRATION_WIDTH = 128;

/** Two blank papers and a medal, which extend past the header's edges. */
function Illustration() {
  return (
    <Column aria-hidden width={ILLUSTRATION_WIDTH} height={112}>
      <SamplePaper
        width={96}
        rotation={-9}
        style={{ position: 'absolute', left: 0, top: 22, opacity: 0.85 }}
      />
      <SamplePaper width={104} rotation={7} style={{ position: 'absolute', left: 38, top: 2 }} />
      <Column
        center
        width={52}
        height={52}
        radius="round"
        background="vipStrong"
        borderColor="page"
        borderWidth={3}
        shadow="floating"
        style={{ position: 'absolute', left: 2, top: 62 }}
      >
        <Icon name="award" size={24} color="vipText" />
      </Column>
    </Column>
  );
}

interface PaywallHeaderProps {
  headline: string;
  actions?: ReactNode;
  onClose: () => void;
}

export function PaywallHeader({ headline, actions, onClose }: PaywallHeaderProps) {
  const { t } = useTranslation('vip');
  return (
    <GradientHeader gradient="auth" onClose={onClose} actions={actions}>
      <Row gap={16} align="flex-end">
        <Column flex={1} gap={10} align="flex-start" paddingBottom={6}>
          <VipBadge locked={false} label={t('badge')} />
          <Text role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
            {headline}
          </Text>
        </Column>
        <Illustration />
      </Row>
    </GradientHeader>
  );
}
