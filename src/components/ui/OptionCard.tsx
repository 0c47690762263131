import { useTranslation } from 'react-i18next';

import { Column } from './Box';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends TouchableProps {
  /** The accessible name. The children are the visible content. */
  label: string;
  selected: boolean;
  /** Mutes the card and keeps it pressable, so that a press can open the Paywall. */
  locked?: boolean;
}

/** One choice of a radio group. */
export function OptionCard({ label, selected, locked = false, ...props }: OptionCardProps) {
  const { t } = useTranslation('common');
  const idleBackground = locked ? 'surfaceMuted' : 'surface';
  const idleBorderColor = locked ? 'surfaceMuted' : 'border';
  return (
    <Touchable
      role="radio"
      aria-label={locked ? `${label}, ${t('vip')}` : label}
      aria-checked={selected}
      direction="row"
      align="center"
      gap={12}
      minHeight={52}
      paddingX={13}
      paddingY={10}
      radius="button"
      background={selected ? 'primarySoft' : idleBackground}
      borderColor={selected ? 'primary' : idleBorderColor}
      borderWidth={2}
      {...props}
    />
  );
}

/** A decorative check mark or empty ring. The control around it carries the state. */
export function SelectionMark({ selected, size = 22 }: { selected: boolean; size?: number }) {
  return (
    <Column
      center
      width={size}
      height={size}
      radius="round"
      background={selected ? 'primary' : 'transparent'}
      borderColor={selected ? 'primary' : 'borderStrong'}
      borderWidth={2}
    >
      {selected && <Icon name="check" size={Math.round(size * 0.62)} color="onPrimary" />}
    </Column>
  );
}
