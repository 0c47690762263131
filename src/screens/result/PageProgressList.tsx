import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Column, Divider, Icon, IconTile, ProgressBar, Row, Spinner, Text } from '@/components/ui';
import type { PageStatus } from '@/domain/page';
import type { Page } from '@/services/pages/pages';

const ROW_HEIGHT = 39;
const VISIBLE_ROW_COUNT = 3;
const CURRENT_SEGMENT_FILL = 0.4;

function StatusIcon({ status }: { status: PageStatus }) {
  if (status === 'done') return <IconTile round icon="check" tone="solid" size={22} />;
  if (status === 'processing') return <Spinner />;
  return <Icon name="clock" size={22} color="textMuted" />;
}

interface PageProgressListProps {
  pages: Page[];
  /** The list scrolls to keep this page in view. */
  currentIndex: number;
  title: string;
}

export function PageProgressList({ pages, currentIndex, title }: PageProgressListProps) {
  const { t } = useTranslation(['result', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const progress = pages.filter((page) => page.status === 'done').length + CURRENT_SEGMENT_FILL;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, currentIndex - 1) * (ROW_HEIGHT + 1) });
  }, [currentIndex]);

  return (
    <Column gap={10} paddingTop={4}>
      <Row wrap justify="space-between" gap={4}>
        <Text variant="heading" aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('processing.duration')}
        </Text>
      </Row>
      <ProgressBar label={title} value={progress / pages.length} segmentCount={pages.length} />
      <ScrollView ref={scrollRef} style={{ maxHeight: VISIBLE_ROW_COUNT * (ROW_HEIGHT + 1) }}>
        {pages.map(({ id, index, status }) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row accessible gap={10} minHeight={ROW_HEIGHT}>
              <Column center width={22}>
                <StatusIcon status={status} />
              </Column>
              <Text flex={1} variant="strong">
                {t('common:pageNumber', { number: index + 1 })}
              </Text>
              <Text variant="label" color={status === 'done' ? 'primaryText' : 'textMuted'}>
                {t(`processing.row.${status}`)}
              </Text>
            </Row>
          </Fragment>
        ))}
      </ScrollView>
    </Column>
  );
}
