import Feather from '@expo/vector-icons/Feather';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getToneColors, useTheme, type ColorName, type Tone } from '@/theme';

import { Column } from './Box';

/** On Feather's grid. Feather has no eraser, and its font drops the dots of the other two. */
const DRAWN_ICON_PATHS: Partial<Record<IconName, string>> = {
  eraser:
    'M8 20l-4.6-4.6a2 2 0 0 1 0-2.8l9.2-9.2a2 2 0 0 1 2.8 0l5.2 5.2a2 2 0 0 1 0 2.8L12 20zM7 9l8 8M8 20h13',
  'divide-square':
    'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM8 12h8M12 7.6v.4M12 16v.4',
  smartphone: 'M8 2h8a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3zM11 18h2',
};

type FeatherName = keyof typeof Feather.glyphMap;

export type IconName = FeatherName | 'eraser';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const path = DRAWN_ICON_PATHS[name];
  return (
    <View aria-hidden>
      {path ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name as FeatherName} size={size} color={colors[color]} />
      )}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconTile({ icon, tone = 'primary', size = 40, round = false }: IconTileProps) {
  const { foreground, background } = getToneColors(tone);
  return (
    <Column
      center
      width={size}
      height={size}
      background={background}
      style={{ borderRadius: size * (round ? 0.5 : 0.3) }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </Column>
  );
}

export function Spinner({ color = 'primary', large }: { color?: ColorName; large?: boolean }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} size={large ? 'large' : 'small'} />;
}
