import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectChipField } from '@/components/papers/SubjectChips';
import { NameSheet } from '@/components/ui';
import { useNameError } from '@/hooks/useNameError';
import { useUpdatePaper } from '@/hooks/usePapers';
import type { Paper } from '@/services/papers/papers';

/** Changes a paper's title and subject. Open while it is mounted. */
export function RenamePaperSheet({ paper, onClose }: { paper: Paper; onClose: () => void }) {
  const { t } = useTranslation(['papers', 'common']);
  const [subject, setSubject] = useState(paper.subject);
  const update = useUpdatePaper();
  const getNameError = useNameError();
  return (
    <NameSheet
      visible
      title={t('detail.rename')}
      label={t('detail.titleLabel')}
      initialValue={paper.title}
      onSubmit={(title) => update.mutateAsync({ paperId: paper.id, title, subject })}
      getErrorMessage={getNameError}
      onClose={onClose}
    >
      <SubjectChipField
        label={t('common:subject')}
        value={subject}
        onChange={(selected) => setSubject(selected ?? subject)}
      />
    </NameSheet>
  );
}
