import { useTranslation } from 'react-i18next';

import type { LibraryPaper } from '@/api/library';
import { MeasuredArea } from '@/components/page/MeasuredArea';
import {
  Badge,
  BottomPanel,
  Button,
  Column,
  ErrorState,
  GradientHeader,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  SkeletonList,
  StatusBanner,
  SubjectBadge,
  Text,
  VipBadge,
} from '@/components/ui';
import { useLibraryPaper } from '@/hooks/useLibrary';
import { useLibraryDownloads } from '@/hooks/useLibraryDownloads';
import { useIsVip } from '@/hooks/useVip';
import type { ScreenProps } from '@/navigation/routes';

import { LibraryPreview } from './LibraryPreview';

const PAGE_SKELETON_HEIGHT = 495;

function Hint({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

function DownloadControls({ paper }: { paper: LibraryPaper }) {
  const { t } = useTranslation(['library', 'common']);
  const isVip = useIsVip();
  const downloads = useLibraryDownloads();
  const state = downloads.getState(paper);
  const { pageCount } = paper;

  switch (state.status) {
    case 'idle':
      return (
        <>
          <Hint>{t('preview.hint', { count: pageCount })}</Hint>
          <Button
            icon="download"
            label={t('download.start')}
            trailing={!isVip && <VipBadge />}
            onPress={() => downloads.start(paper)}
          />
        </>
      );
    case 'active': {
      const number = Math.min(state.storedPageCount + 1, pageCount);
      const label = t('download.progress', { number, total: pageCount });
      return (
        <>
          <Column gap={6}>
            <Hint>{label}</Hint>
            <ProgressBar label={label} value={state.storedPageCount / pageCount} />
          </Column>
          <Button variant="neutral" label={t('common:cancel')} onPress={state.cancel} />
        </>
      );
    }
    case 'failed':
      return (
        <>
          <StatusBanner
            tone="danger"
            title={t(`failures.${state.failure}.title`)}
            message={t(`failures.${state.failure}.message`)}
          />
          <Button
            icon="refresh-cw"
            label={t('common:retry')}
            onPress={() => downloads.start(paper)}
          />
        </>
      );
    case 'done':
      return (
        <>
          <Hint>{t('preview.downloadedHint')}</Hint>
          <Button
            icon="file-text"
            label={t('download.openSaved')}
            onPress={() => downloads.open(state.paperId)}
          />
        </>
      );
  }
}

export function LibraryPaperScreen({ navigation, route }: ScreenProps<'LibraryPaper'>) {
  const { t } = useTranslation(['library', 'common']);
  const { data: paper, isError, refetch } = useLibraryPaper(route.params.libraryPaperId);

  if (!paper) {
    return (
      <Screen>
        <GradientHeader title={t('title')} onBack={navigation.goBack} />
        {isError ? (
          <ErrorState onRetry={refetch} />
        ) : (
          <ScrollBody>
            <SkeletonList rowCount={1} rowHeight={PAGE_SKELETON_HEIGHT} />
          </ScrollBody>
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <GradientHeader
        title={paper.title}
        subtitle={`${paper.edition} · ${t(`grades.grade${paper.grade}`)}`}
        onBack={navigation.goBack}
      />
      <MeasuredArea>{(size) => <LibraryPreview paper={paper} container={size} />}</MeasuredArea>
      <BottomPanel>
        <Row wrap gap={8}>
          <SubjectBadge subject={paper.subject} />
          <Badge icon="calendar" label={t(`terms.${paper.term}`)} />
          <Badge icon="file" label={t('common:pageCount', { count: paper.pageCount })} />
        </Row>
        <DownloadControls paper={paper} />
      </BottomPanel>
    </Screen>
  );
}
