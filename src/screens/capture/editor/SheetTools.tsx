import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, ToolButton } from '@/components/ui';
import type { Sheet } from '@/domain/scan';
import { addRotation, areQuadsEqual, FULL_FRAME } from '@/imaging/quad';
import type { EditSheet } from '@/services/scans/draft';

interface SheetToolsProps {
  sheet: Sheet;
  onEdit: (edit: EditSheet) => void;
  onRetake: () => void;
  /** Further `ToolButton`s. */
  children?: ReactNode;
}

export function SheetTools({ sheet, onEdit, onRetake, children }: SheetToolsProps) {
  const { t } = useTranslation('scan');
  const { corners, detectedCorners } = sheet;
  return (
    <Row>
      <ToolButton
        icon="rotate-cw"
        label={t('rotate')}
        onPress={() => onEdit(({ rotation }) => ({ rotation: addRotation(rotation, 90) }))}
      />
      <ToolButton icon="camera" label={t('retake')} onPress={onRetake} />
      {children}
      {detectedCorners && areQuadsEqual(corners, FULL_FRAME) ? (
        <ToolButton
          icon="crop"
          label={t('findEdges')}
          onPress={() => onEdit(() => ({ corners: detectedCorners }))}
        />
      ) : (
        <ToolButton
          icon="maximize"
          label={t('fullPhoto')}
          disabled={areQuadsEqual(corners, FULL_FRAME)}
          onPress={() => onEdit(() => ({ corners: FULL_FRAME }))}
        />
      )}
    </Row>
  );
}
