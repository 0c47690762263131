import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { Column, Icon, Row, Text, Touchable, useIsKeyboardVisible } from '@/components/ui';
import { MAX_BAR_FONT_SCALE, radii, useScreenMargin, useTheme } from '@/theme';

const TAB_ICONS = {
  Papers: 'file-text',
  Mistakes: 'target',
  Library: 'book-open',
  Me: 'user',
} as const;

type TabName = keyof typeof TAB_ICONS;

const ICON_HEIGHT = 30;
const SCAN_BUTTON_SIZE = 58;
const SCAN_RING_WIDTH = 4;
/** How far the Scan button and its ring rise above the icons of the other tabs. */
const SCAN_RISE = SCAN_BUTTON_SIZE + 2 * SCAN_RING_WIDTH - ICON_HEIGHT - 2;

const Bar = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;

function TabLabel({ name, isSelected = false }: { name: TabName | 'Scan'; isSelected?: boolean }) {
  const { t } = useTranslation('common');
  return (
    <Text
      variant="micro"
      color={isSelected ? 'primaryText' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {t(`tabs.${name}`)}
    </Text>
  );
}

function ScanButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable flex={1} align="center" onPress={() => onPress()} style={{ marginTop: -SCAN_RISE }}>
      <Column padding={SCAN_RING_WIDTH} radius="round" background="surface">
        <LinearGradient
          colors={[colors.scanStart, colors.primary]}
          style={{ width: SCAN_BUTTON_SIZE, height: SCAN_BUTTON_SIZE, borderRadius: radii.round }}
        >
          <Column center flex={1}>
            <Icon name="camera" size={26} color="onPrimary" />
          </Column>
        </LinearGradient>
      </Column>
      <TabLabel name="Scan" />
    </Touchable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  onScanPress: () => void;
}

/** Four tabs around the raised Scan button. A tab hides it with `tabBarStyle.display: 'none'`. */
export function TabBar({ state, descriptors, navigation, insets, onScanPress }: TabBarProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const screenMargin = useScreenMargin();
  const focusedKey = state.routes[state.index]?.key ?? '';
  const focusedStyle = descriptors[focusedKey]?.options.tabBarStyle as StyleProp<ViewStyle>;
  if (isKeyboardVisible || StyleSheet.flatten(focusedStyle)?.display === 'none') return null;

  const tabs = state.routes.map((route) => {
    const name = route.name as TabName;
    const isSelected = route.key === focusedKey;

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        flex={1}
        align="center"
        gap={2}
      >
        <Column
          center
          width={52}
          height={ICON_HEIGHT}
          radius="round"
          background={isSelected ? 'primarySoft' : 'surface'}
        >
          <Icon name={TAB_ICONS[name]} color={isSelected ? 'primaryText' : 'textMuted'} />
        </Column>
        <TabLabel name={name} isSelected={isSelected} />
      </Touchable>
    );
  });

  return (
    <Bar>
      <Row
        role="tablist"
        align="flex-end"
        paddingX={screenMargin - 14}
        paddingTop={9}
        paddingBottom={Math.max(insets.bottom, 10)}
      >
        {tabs.slice(0, 2)}
        <ScanButton onPress={onScanPress} />
        {tabs.slice(2)}
      </Row>
    </Bar>
  );
}
