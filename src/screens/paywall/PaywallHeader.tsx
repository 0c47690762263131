import type { ReactNode } from 'react';

import { Column, GradientHeader, Icon, Row, SamplePaper, Text, VipBadge } from '@/components/ui';
import { MAX_BAR_FONT_SCALE, useIsCompactHeight } from '@/theme';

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
  badge: string;
  headline: string;
  actions?: ReactNode;
  onClose: () => void;
}

export function PaywallHeader({ badge, headline, actions, onClose }: PaywallHeaderProps) {
  const isCompact = useIsCompactHeight();
  return (
    <GradientHeader gradient="auth" onClose={onClose} actions={actions}>
      {isCompact ? (
        <Row wrap gap={8} justify="space-between">
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {headline}
          </Text>
          <VipBadge locked={false} label={badge} />
        </Row>
      ) : (
        <Row gap={12}>
          <Column flex={1} gap={10} align="flex-start">
            <VipBadge locked={false} label={badge} />
            <Text role="heading" variant="display" color="onHeader">
              {headline}
            </Text>
          </Column>
          <Illustration />
        </Row>
      )}
    </GradientHeader>
  );
}
