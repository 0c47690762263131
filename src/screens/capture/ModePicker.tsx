import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { Column, Icon, IconTile, Row, Text, Touchable, type IconName } from '@/components/ui';
import { SCAN_MODES, type ScanMode } from '@/domain/page';

export const MODE_ICONS: Record<ScanMode, IconName> = {
  erase: 'eraser',
  notes: 'edit-3',
  mistake: 'target',
  word: 'file-text',
};

interface ModePickerProps {
  value: ScanMode;
  isWordLocked: boolean;
  disabled: boolean;
  onChange: (mode: ScanMode) => void;
}

export function ModePicker({ value, isWordLocked, disabled, onChange }: ModePickerProps) {
  const { t } = useTranslation(['scan', 'common']);
  return (
    <Row
      role="radiogroup"
      aria-label={t('modeLabel')}
      align="stretch"
      padding={4}
      radius="card"
      background="surface"
    >
      {SCAN_MODES.map((mode) => {
        const isSelected = mode === value;
        const isLocked = mode === 'word' && isWordLocked;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        const name = t(`modes.${mode}.name`);
        return (
          <Touchable
            key={mode}
            center
            role="radio"
            aria-label={isLocked ? `${name}, ${t('common:vip')}` : name}
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            flex={1}
            gap={3}
            minHeight={54}
            radius="button"
            background={isSelected ? 'primary' : 'transparent'}
            onPress={() => {
              void Haptics.selectionAsync();
              onChange(mode);
            }}
          >
            <Column>
              <Icon name={MODE_ICONS[mode]} size={19} color={color} />
              {isLocked && (
                <Column style={{ position: 'absolute', left: 19, top: -5 }}>
                  <IconTile round icon="lock" tone="vip" size={18} />
                </Column>
              )}
            </Column>
            <Text variant="tool" color={color} align="center">
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
