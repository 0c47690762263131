import { Column, SectionHeader, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, useScreenMargin } from '@/theme';

interface ListHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function ListHeading({ title, action }: ListHeadingProps) {
  const screenMargin = useScreenMargin();
  return (
    <Column paddingX={screenMargin} minHeight={action ? MIN_TOUCH_SIZE : 38} justify="center">
      <SectionHeader title={title}>
        {action && (
          <Touchable
            center
            minHeight={MIN_TOUCH_SIZE}
            minWidth={MIN_TOUCH_SIZE}
            onPress={action.onPress}
          >
            <Text variant="control" color="primaryText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </SectionHeader>
    </Column>
  );
}
