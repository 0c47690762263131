import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredThumbnail } from '@/components/page/PageImage';
import { getFolderAppearance } from '@/components/papers/folderAppearance';
import {
  AnimatedEntrance,
  Column,
  ErrorState,
  Icon,
  Row,
  Skeleton,
  Spacer,
  Text,
  Touchable,
} from '@/components/ui';
import type { Subject } from '@/domain/subject';
import { useFolderSummaries } from '@/hooks/usePapers';
import type { FolderSummary } from '@/services/papers/folders';
import { getToneColors, spacing, useScreenMargin } from '@/theme';

import { ListHeading } from './ListHeading';

const TILE_HEIGHT = 90;
/** With the add tile, three rows. */
const MAX_COLLAPSED_TILES = 5;
/** The newest paper lies on top. */
const PREVIEW_STYLES = [
  { right: 4, bottom: -18, zIndex: 1, transform: [{ rotate: '7deg' }] },
  { right: 27, bottom: -28, transform: [{ rotate: '-8deg' }] },
];

function FolderTile({ summary, onPress }: { summary: FolderSummary; onPress: () => void }) {
  const { t } = useTranslation('papers');
  const { icon, tone } = getFolderAppearance(summary.folder);
  const { foreground, background } = getToneColors(tone);
  const name = summary.folder?.name ?? t('folder.unfiled');
  const count = t('paperCount', { count: summary.paperCount });
  return (
    <Touchable
      clip
      aria-label={`${name}, ${count}`}
      onPress={onPress}
      minHeight={TILE_HEIGHT}
      paddingX={14}
      paddingY={11}
      radius="card"
      background={background}
      style={{ flexGrow: 1 }}
    >
      {summary.thumbnailHashes.map((hash, index) => (
        <StoredThumbnail
          key={index}
          hash={hash}
          width={48}
          shadow="floating"
          style={[{ position: 'absolute' }, PREVIEW_STYLES[index]]}
        />
      ))}
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {count}
      </Text>
      <Spacer />
      <Row>
        <Icon name={icon} size={19} color={foreground} />
      </Row>
    </Touchable>
  );
}

function AddTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('papers');
  return (
    <Touchable
      center
      dashed
      onPress={onPress}
      gap={5}
      minHeight={TILE_HEIGHT}
      radius="card"
      borderColor="borderStrong"
      style={{ flexGrow: 1 }}
    >
      <Icon name="plus-circle" size={24} color="primaryText" />
      <Text variant="control" color="primaryText" align="center">
        {t('folder.create')}
      </Text>
    </Touchable>
  );
}

interface FolderGridProps {
  subject: Subject | undefined;
  /** Receives null for Unfiled. */
  onOpenFolder: (folderId: string | null) => void;
  onCreateFolder: () => void;
}

export function FolderGrid({ subject, onOpenFolder, onCreateFolder }: FolderGridProps) {
  const { t } = useTranslation('papers');
  const screenMargin = useScreenMargin();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useFolderSummaries(subject);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;

  const summaries = query.data ?? [];
  const canCollapse = summaries.length > MAX_COLLAPSED_TILES;
  // The last tiles are the newest folders and Unfiled.
  const shownSummaries = isExpanded ? summaries : summaries.slice(-MAX_COLLAPSED_TILES);
  const folderTiles = shownSummaries.map((summary) => {
    const folderId = summary.folder?.id ?? null;
    const tile = <FolderTile summary={summary} onPress={() => onOpenFolder(folderId)} />;
    return { key: folderId ?? 'unfiled', tile };
  });
  const tiles = [
    ...(query.isPending ? [{ key: 'loading', tile: <Skeleton height={TILE_HEIGHT} /> }] : []),
    ...folderTiles,
    { key: 'add', tile: <AddTile onPress={onCreateFolder} /> },
  ];
  const toggle = {
    label: isExpanded ? t('folder.showFewer') : t('folder.showAll', { number: summaries.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const halfGap = spacing.betweenCards / 2;

  return (
    <AnimatedEntrance>
      <ListHeading title={t('folder.heading')} action={canCollapse ? toggle : undefined} />
      <Row wrap align="stretch" paddingX={screenMargin - halfGap} style={{ rowGap: 10 }}>
        {tiles.map(({ key, tile }) => (
          <Column key={key} width="50%" paddingX={halfGap}>
            {tile}
          </Column>
        ))}
      </Row>
    </AnimatedEntrance>
  );
}
