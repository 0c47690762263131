import { useTranslation } from 'react-i18next';

import { JobStatusBadge } from '@/components/page/JobStatus';
import { StoredThumbnail } from '@/components/page/PageImage';
import {
  Column,
  Divider,
  Icon,
  Row,
  SelectionMark,
  SubjectBadge,
  Text,
  Touchable,
} from '@/components/ui';
import { useIsPaperUnsynced } from '@/hooks/usePapers';
import { formatDate } from '@/i18n/formatDate';
import type { Paper } from '@/services/papers/papers';
import { radii, useScreenMargin } from '@/theme';

import { UnsyncedBadge } from './UnsyncedBadge';

const PADDING = 14;

interface PaperRowProps {
  paper: Paper;
  isFirst: boolean;
  isLast: boolean;
  /** Makes the row a checkbox. */
  selected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** One row of a virtualised list. Together the rows form a card. */
export function PaperRow({ paper, isFirst, isLast, selected, ...pressProps }: PaperRowProps) {
  const { t } = useTranslation('common');
  const screenMargin = useScreenMargin();
  const isUnfinished = paper.unfinishedPageCount > 0;
  const isUnsynced = useIsPaperUnsynced(paper);
  const date = formatDate(paper.createdAt);
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  return (
    <Column
      background="surface"
      borderColor="border"
      paddingX={PADDING}
      style={{
        marginHorizontal: screenMargin,
        borderTopWidth: isFirst ? 1 : 0,
        borderBottomWidth: isLast ? 1 : 0,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      <Touchable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        testID="paper-row"
        direction="row"
        align="center"
        gap={12}
        minHeight={70}
        paddingY={9}
        {...pressProps}
      >
        <StoredThumbnail hash={paper.thumbnailHash} width={38} height={52} />
        <Column flex={1} gap={3}>
          <Text variant="strong" numberOfLines={2}>
            {paper.title}
          </Text>
          <Row wrap style={{ columnGap: 8, rowGap: 3 }}>
            <SubjectBadge subject={paper.subject} />
            {isUnfinished && (
              <JobStatusBadge status={paper.failedPageCount > 0 ? 'failed' : 'pending'} />
            )}
            {isUnsynced && <UnsyncedBadge />}
            <Text variant="caption" color="textMuted">
              {isUnfinished || isUnsynced
                ? date
                : `${t('pageCount', { count: paper.pageCount })} · ${date}`}
            </Text>
          </Row>
        </Column>
        {selected === undefined ? (
          <Icon name="chevron-right" size={18} color="textMuted" />
        ) : (
          <SelectionMark selected={selected} />
        )}
      </Touchable>
      {!isLast && <Divider />}
    </Column>
  );
}
