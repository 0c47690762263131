import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import {
  BottomPanel,
  Column,
  GradientBackground,
  PaperIllustration,
  Screen,
  type IconName,
} from '@/components/ui';
import { spacing, useScreenMargin } from '@/theme';

const MIN_ILLUSTRATION_WIDTH = 150;
const MAX_ILLUSTRATION_WIDTH = 390;

interface AuthLayoutProps {
  /** Content on the gradient. */
  header: ReactNode;
  /** With an icon, an illustration takes the free height. Without one, the panel takes it. */
  illustrationIcon?: IconName;
  children: ReactNode;
}

/** A gradient with a form on a bottom panel. It scrolls when the keyboard leaves too little room. */
export function AuthLayout({ header, illustrationIcon, children }: AuthLayoutProps) {
  const screenMargin = useScreenMargin();
  const insets = useSafeAreaInsets();
  return (
    <Screen background="surface">
      <GradientBackground gradient="auth" />
      <Column flex={1} paddingTop={insets.top}>
        <ScrollView
          bounces={false}
          overScrollMode="never"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Column gap={16} paddingX={screenMargin} paddingTop={10} paddingBottom={12}>
            {header}
          </Column>
          {illustrationIcon && <Illustration icon={illustrationIcon} />}
          <BottomPanel gap={12} paddingTop={22} style={{ flexGrow: illustrationIcon ? 0 : 1 }}>
            {children}
          </BottomPanel>
        </ScrollView>
      </Column>
    </Screen>
  );
}

function Illustration({ icon }: { icon: IconName }) {
  return (
    <MeasuredArea>
      {(area) => {
        const width = Math.min(
          area.width - 2 * spacing.screen,
          area.height / 0.9,
          MAX_ILLUSTRATION_WIDTH,
        );
        if (width < MIN_ILLUSTRATION_WIDTH) return null;
        return (
          <Column center flex={1}>
            <PaperIllustration width={width} icon={icon} hasCircle={false} />
          </Column>
        );
      }}
    </MeasuredArea>
  );
}
