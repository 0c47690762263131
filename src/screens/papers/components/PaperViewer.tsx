import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnfinishedPage } from '@/components/page/JobStatus';
import { PagePager, type PagerSlot } from '@/components/page/PagePager';
import { SpotsBanner } from '@/components/page/SpotsBanner';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import { getVersionKey, hasTwoVersions, VersionControl } from '@/components/papers/VersionControl';
import {
  Button,
  Icon,
  IconButton,
  OptionSheet,
  Row,
  Text,
  Touchable,
  VipBadge,
} from '@/components/ui';
import type { PageVersion } from '@/domain/exportPlan';
import { getImageLayers } from '@/domain/touchUp';
import { useIsVip, useVipGate } from '@/hooks/useVip';
import type { Page } from '@/services/pages/pages';
import type { Paper } from '@/services/papers/papers';
import { MIN_TOUCH_SIZE, spacing, useScreenMargin } from '@/theme';

import { PaperTags } from './PaperTags';

interface PageToolsProps {
  paper: Paper;
  page: Page;
  version: PageVersion;
  onVersionChange: (version: PageVersion) => void;
}

function PageTools({ paper, page, version, onVersionChange }: PageToolsProps) {
  const { t } = useTranslation('papers');
  const screenMargin = useScreenMargin();
  const navigation = useNavigation();
  const isVip = useIsVip();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openWordEditor = useVipGate(() => navigation.navigate('WordEditor', { paperId: paper.id }));
  const editInWord = {
    label: t('detail.editInWord'),
    icon: 'file-text',
    trailing: isVip ? undefined : <VipBadge />,
  } as const;

  function runMenuAction(action: 'AdjustPage' | 'RetakePage' | 'WordEditor') {
    if (action === 'WordEditor') openWordEditor();
    else navigation.navigate(action, { pageId: page.id });
  }

  return (
    <Row gap={8} paddingX={screenMargin} paddingBottom={14}>
      {hasTwoVersions(paper.mode) ? (
        <>
          <IconButton
            icon="eraser"
            label={t('detail.touchUp')}
            disabled={!page.processedHash}
            onPress={() => navigation.navigate('TouchUp', { target: 'page', id: page.id })}
          />
          <VersionControl flex={1} mode={paper.mode} value={version} onChange={onVersionChange} />
        </>
      ) : (
        <Button
          flex={1}
          size="small"
          variant="tonal"
          {...editInWord}
          onPress={() => openWordEditor()}
        />
      )}
      {paper.mode !== 'download' && (
        <IconButton
          icon="more-horizontal"
          label={t('detail.pageOptions')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <OptionSheet
        visible={isMenuOpen}
        title={t('detail.pageOptions')}
        options={[
          { value: 'AdjustPage', label: t('detail.adjust'), icon: 'maximize' },
          { value: 'RetakePage', label: t('detail.retake'), icon: 'camera' },
          { value: 'WordEditor', ...editInWord },
        ]}
        onSelect={runMenuAction}
        onClose={() => setIsMenuOpen(false)}
      />
    </Row>
  );
}

interface PaperViewerProps extends Omit<PageToolsProps, 'page'> {
  pages: Page[];
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
}

/** The tags, the swipeable pages and the tools of the current page. */
export function PaperViewer({
  pages,
  pageIndex,
  onPageIndexChange,
  ...toolProps
}: PaperViewerProps) {
  const { t } = useTranslation('papers');
  const screenMargin = useScreenMargin();
  const { paper, version } = toolProps;
  const currentPage = pages[pageIndex];

  function renderPage(page: Page, slot: PagerSlot) {
    const source = version === 'original' ? page.originalHash : getImageLayers(page);
    if (!source) return <UnfinishedPage page={page} />;
    const versionName = t(getVersionKey(version, paper.mode));
    const label = t('detail.pageLabel', { version: versionName, number: page.index + 1 });
    return <ZoomablePage {...slot} imageSize={page} source={source} label={label} />;
  }

  return (
    <>
      <Row gap={8} paddingTop={pages.length > 1 ? 2 : 13} style={{ marginBottom: -8, zIndex: 1 }}>
        <PaperTags paper={paper} />
        {pages.length > 1 && (
          <Touchable
            center
            aria-label={t('detail.nextPage', { number: pageIndex + 1, total: pages.length })}
            direction="row"
            gap={2}
            minHeight={MIN_TOUCH_SIZE}
            paddingX={14}
            style={{ marginRight: screenMargin - spacing.screen }}
            onPress={() => onPageIndexChange((pageIndex + 1) % pages.length)}
          >
            <Text variant="label" color="textSecondary">
              {`${pageIndex + 1} / ${pages.length}`}
            </Text>
            <Icon name="chevron-right" size={16} color="textSecondary" />
          </Touchable>
        )}
      </Row>
      <PagePager
        pages={pages}
        index={pageIndex}
        onIndexChange={onPageIndexChange}
        renderPage={renderPage}
      />
      {currentPage && version === 'blank' && <SpotsBanner page={currentPage} />}
      {currentPage && <PageTools {...toolProps} page={currentPage} />}
    </>
  );
}
