import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import type { Size } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan';
import { addRotation, rotateQuad, rotateSize } from '@/imaging/quad';
import type { EditSheet } from '@/services/scans/draft';

import { SheetPhoto } from '../SheetPhoto';
import { DragHandle } from './DragHandle';
import { fitPhoto, type Handle, type Outline } from './editorGeometry';
import { Magnifier } from './Magnifier';
import { OutlineOverlay } from './OutlineOverlay';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const SIDE_NAMES = ['top', 'right', 'bottom', 'left'] as const;

interface CornerEditorProps {
  sheet: Sheet;
  onEdit: (edit: EditSheet) => void;
}

function FittedCornerEditor({ sheet, onEdit, container }: CornerEditorProps & { container: Size }) {
  const { t } = useTranslation('scan');
  const { corners, rotation, dividers } = sheet;
  const bounds = fitPhoto(rotateSize(sheet, rotation), container);
  const outline = useSharedValue<Outline>({ corners: rotateQuad(corners, rotation), dividers });
  const activeHandle = useSharedValue<Handle | null>(null);
  useEffect(() => {
    outline.set({ corners: rotateQuad(corners, rotation), dividers });
  }, [corners, dividers, outline, rotation]);

  function saveOutline(changed: Outline): void {
    onEdit(() => ({ ...changed, corners: rotateQuad(changed.corners, addRotation(0, -rotation)) }));
  }

  // Later handles lie on top, so a corner wins where two overlap.
  const handles: (Handle & { label: string })[] = [
    ...SIDE_NAMES.map((name, index) => ({
      kind: 'side' as const,
      index,
      label: t(`handles.${name}`),
    })),
    ...dividers.map((_, index) => ({
      kind: 'divider' as const,
      index,
      label: t('handles.divider', { number: index + 1 }),
    })),
    ...CORNER_NAMES.map((name, index) => ({
      kind: 'corner' as const,
      index,
      label: t(`handles.${name}`),
    })),
  ];
  const sharedProps = { outline, activeHandle, bounds };

  return (
    <>
      <SheetPhoto sheet={sheet} bounds={bounds} />
      <OutlineOverlay outline={outline} bounds={bounds} size={container} />
      {handles.map(({ label, ...handle }) => (
        <DragHandle
          key={`${handle.kind}${handle.index}`}
          handle={handle}
          label={label}
          onChange={saveOutline}
          {...sharedProps}
        />
      ))}
      <Magnifier sheet={sheet} container={container} {...sharedProps} />
    </>
  );
}

/** The photo with handles on the page's corners, sides and dividers. It fills the remaining space. */
export function CornerEditor(props: CornerEditorProps) {
  return (
    <MeasuredArea>
      {(container) => <FittedCornerEditor {...props} container={container} />}
    </MeasuredArea>
  );
}
