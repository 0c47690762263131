import { useTranslation } from 'react-i18next';

import { Column, StatusBanner } from '@/components/ui';
import type { Sheet } from '@/domain/scan';
import { useImageUri } from '@/hooks/useImageUri';
import type { EditSheet } from '@/services/scans/draft';
import { spacing } from '@/theme';

import { DefectBanner } from '../DefectBanner';
import { CornerEditor } from './CornerEditor';

interface SheetEditorProps {
  sheet: Sheet;
  onEdit: (edit: EditSheet) => void;
  onRetake: () => void;
}

/** The corner editor, under any warning about its photo. */
export function SheetEditor({ sheet, onEdit, onRetake }: SheetEditorProps) {
  const { t } = useTranslation('scan');
  const isPhotoMissing = useImageUri(sheet.sourceHash).isError;
  return (
    <>
      <Column paddingX={spacing.screen} gap={8}>
        {isPhotoMissing && <StatusBanner icon="cloud-off" message={t('notDownloaded')} />}
        {sheet.defect && <DefectBanner defect={sheet.defect} onRetake={onRetake} />}
      </Column>
      <CornerEditor sheet={sheet} onEdit={onEdit} />
    </>
  );
}
