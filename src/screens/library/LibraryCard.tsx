import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LibraryPaper } from '@/api/library';
import {
  Card,
  Column,
  Icon,
  IconButton,
  PageDimming,
  ProgressRing,
  SubjectBadge,
  Text,
  Touchable,
} from '@/components/ui';
import { useLibraryImageUri } from '@/hooks/useLibrary';
import type { LibraryDownloads } from '@/hooks/useLibraryDownloads';
import { MIN_TOUCH_SIZE, radii, subjectIcons } from '@/theme';

const COVER_HEIGHT = 126;
export const LIBRARY_CARD_HEIGHT = 208;

const styles = StyleSheet.create({
  cover: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  page: { borderTopLeftRadius: radii.page, borderTopRightRadius: radii.page },
  subject: { position: 'absolute', left: 18, bottom: 6 },
  action: { position: 'absolute', right: 8, bottom: 8 },
});

function Cover({ paper }: { paper: LibraryPaper }) {
  const uri = useLibraryImageUri(paper.thumbnailUrl);
  return (
    <Column
      height={COVER_HEIGHT}
      paddingX={12}
      paddingTop={12}
      background={`${paper.subject}Soft`}
      style={styles.cover}
    >
      <Column center clip flex={1} background="page" style={styles.page}>
        {/* Shows until the image covers it. */}
        <Icon name={subjectIcons[paper.subject]} size={28} color="borderStrong" />
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentPosition="top"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <PageDimming />
      </Column>
      <Column style={styles.subject}>
        <SubjectBadge subject={paper.subject} />
      </Column>
    </Column>
  );
}

interface DownloadButtonProps {
  paper: LibraryPaper;
  downloads: LibraryDownloads;
}

function DownloadButton({ paper, downloads }: DownloadButtonProps) {
  const { t } = useTranslation('library');
  const { title, pageCount } = paper;
  const state = downloads.getState(paper);
  switch (state.status) {
    case 'idle':
      return (
        <IconButton
          icon="download"
          variant="tonal"
          label={t('download.startPaper', { title })}
          onPress={() => downloads.start(paper)}
        />
      );
    case 'active':
      return (
        <Touchable aria-label={t('download.cancelPaper', { title })} onPress={state.cancel}>
          <ProgressRing
            label={t('download.start')}
            value={state.storedPageCount / pageCount}
            size={MIN_TOUCH_SIZE}
            strokeWidth={4}
          >
            <Icon name="x" size={16} color="primaryText" />
          </ProgressRing>
        </Touchable>
      );
    case 'failed':
      return (
        <IconButton
          icon="refresh-cw"
          variant="destructive"
          label={t('download.retryPaper', { title })}
          onPress={() => downloads.start(paper)}
        />
      );
    case 'done':
      return (
        <IconButton
          icon="check"
          variant="primary"
          label={t('download.openPaper', { title })}
          onPress={() => downloads.open(state.paperId)}
        />
      );
  }
}

interface LibraryCardProps extends DownloadButtonProps {
  onPress: () => void;
}

export function LibraryCard({ paper, downloads, onPress }: LibraryCardProps) {
  const { t } = useTranslation(['library', 'common']);
  const state = downloads.getState(paper);
  // A no-break space keeps "Grade 8" on one line in a narrow card.
  const grade = t(`grades.grade${paper.grade}`).replace(' ', '\u00a0');
  const source = `${paper.edition} · ${grade}`;
  const pageCount = t('common:pageCount', { count: paper.pageCount });
  return (
    <Card padding={0} style={{ flexGrow: 1 }}>
      <Touchable style={{ flexGrow: 1 }} onPress={onPress}>
        <Cover paper={paper} />
        <Column
          gap={4}
          padding={12}
          paddingTop={10}
          justify="space-between"
          style={{ flexGrow: 1 }}
        >
          <Text variant="control" numberOfLines={2}>
            {paper.title}
          </Text>
          <Column minHeight={36} justify="center" style={{ marginRight: MIN_TOUCH_SIZE - 2 }}>
            {state.status === 'failed' ? (
              <Text role="alert" variant="label" color="danger">
                {t(`failures.${state.failure}.title`)}
              </Text>
            ) : (
              <>
                <Text variant="caption" color="textMuted" numberOfLines={2}>
                  {source}
                </Text>
                <Text variant="caption" color="textMuted">
                  {pageCount}
                </Text>
              </>
            )}
          </Column>
        </Column>
      </Touchable>
      <Column style={styles.action}>
        <DownloadButton paper={paper} downloads={downloads} />
      </Column>
    </Card>
  );
}
