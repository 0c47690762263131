import { Column, Row, Text } from '@/components/ui';
import type { Tag } from '@/domain/mistake';

/** `color` is the user's choice, so it marks a tag and never lies under text. */
export function TagDot({ color, size = 7 }: { color: string; size?: number }) {
  return <Column width={size} height={size} radius="round" style={{ backgroundColor: color }} />;
}

export function TagBadge({ tag }: { tag: Tag }) {
  return (
    <Row shrink gap={5} minHeight={22} paddingX={8} radius="round" background="surfaceMuted">
      <TagDot color={tag.color} />
      <Text variant="micro" color="textSecondary" numberOfLines={1}>
        {tag.name}
      </Text>
    </Row>
  );
}
