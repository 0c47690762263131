import { Image } from 'expo-image';

import appIcon from '@/assets/icon.png';

import { Column } from './Box';
import { Icon, type IconName } from './Icon';
import { SamplePaper } from './SamplePaper';

interface PaperIllustrationProps {
  width: number;
  icon?: IconName;
  /** Draws a tinted circle behind the pages. Omit the circle on a gradient. */
  hasCircle?: boolean;
}

/** A marked paper beside its blank copy. Its height is 0.9 of its width. */
export function PaperIllustration({
  width,
  icon = 'eraser',
  hasCircle = true,
}: PaperIllustrationProps) {
  const height = width * 0.9;
  const pageWidth = width * 0.47;
  const badgeSize = width * 0.19;
  return (
    <Column aria-hidden center width={width} height={height}>
      {hasCircle && (
        <Column
          width={height}
          height={height}
          radius="round"
          background="primarySoft"
          style={{ position: 'absolute' }}
        />
      )}
      <SamplePaper
        marked
        width={pageWidth}
        rotation={-9}
        style={{ position: 'absolute', left: width * 0.05, top: height * 0.16 }}
      />
      <SamplePaper
        width={pageWidth}
        rotation={7}
        style={{ position: 'absolute', right: width * 0.04, top: height * 0.11 }}
      />
      <Column
        center
        width={badgeSize}
        height={badgeSize}
        radius="round"
        background="primary"
        borderColor="page"
        borderWidth={3}
        shadow="floating"
        style={{ marginTop: height * 0.08 }}
      >
        <Icon name={icon} size={Math.round(badgeSize * 0.42)} color="onPrimary" />
      </Column>
    </Column>
  );
}

export function AppLogo({ size = 36 }: { size?: number }) {
  return (
    <Image
      source={appIcon}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
