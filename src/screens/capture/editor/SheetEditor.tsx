import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, StatusBanner } from '@/components/ui';
import type { Sheet } from '@/domain/scan';
import { useImageUri } from '@/hooks/useImageUri';
import type { EditSheet } from '@/services/scans/draft';
import { useScreenMargin } from '@/theme';

import { DefectBanner } from '../DefectBanner';
import { CornerEditor } from './CornerEditor';

interface SheetEditorProps {
  sheet: Sheet;
  onEdit: (edit: EditSheet) => void;
  onRetake: () => void;
  /** A hint, shown unless the photo has a defect. */
  children?: ReactNode;
}

/** The corner editor, under any warning about its photo. */
export function SheetEditor({ sheet, onEdit, onRetake, children }: SheetEditorProps) {
  const { t } = useTranslation('scan');
  const screenMargin = useScreenMargin();
  const isPhotoMissing = useImageUri(sheet.sourceHash).isError;
  return (
    <>
      <Column paddingX={screenMargin} gap={8}>
        {isPhotoMissing && <StatusBanner icon="cloud-off" message={t('notDownloaded')} />}
        {sheet.defect ? <DefectBanner defect={sheet.defect} onRetake={onRetake} /> : children}
      </Column>
      <CornerEditor sheet={sheet} onEdit={onEdit} />
    </>
  );
}
