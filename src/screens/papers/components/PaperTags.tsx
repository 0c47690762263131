import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TagBadge } from '@/components/mistakes/TagBadge';
import { Badge, SubjectBadge } from '@/components/ui';
import { usePaperMistakeSummary } from '@/hooks/useMistakes';
import { useIsPaperUnsynced } from '@/hooks/usePapers';
import type { Paper } from '@/services/papers/papers';
import { useScreenMargin } from '@/theme';

import { UnsyncedBadge } from './UnsyncedBadge';

/** A paper's subject, sync state and folder, and the count and tags of its mistakes. */
export function PaperTags({ paper }: { paper: Paper }) {
  const { t } = useTranslation('papers');
  const screenMargin = useScreenMargin();
  const isUnsynced = useIsPaperUnsynced(paper);
  const { count = 0, tags = [] } = usePaperMistakeSummary(paper.id).data ?? {};
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{ gap: 6, alignItems: 'center', paddingLeft: screenMargin }}
    >
      <SubjectBadge subject={paper.subject} />
      {isUnsynced && <UnsyncedBadge />}
      <Badge
        icon={paper.folderId ? 'folder' : 'inbox'}
        label={paper.folderName ?? t('folder.unfiled')}
      />
      {count > 0 && <Badge icon="target" label={t('detail.mistakeCount', { count })} />}
      {tags.map((tag) => (
        <TagBadge key={tag.id} tag={tag} />
      ))}
    </ScrollView>
  );
}
