import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Sheet, Text } from '@/components/ui';
import { useIsVip } from '@/hooks/useVip';
import type { FileBuilder } from '@/services/export/buildContext';
import { createExportFile } from '@/services/export/exportFile';

import { ExportActions } from './ExportActions';
import { useExport } from './useExport';

interface DocumentExportSheetProps {
  visible: boolean;
  kind: 'mistakePdf' | 'word';
  /** The file's name, without extension. */
  title: string;
  subtitle?: string;
  build: FileBuilder;
  /** Returns the message for an error of `build`, or undefined for the usual ones. */
  getErrorMessage?: (error: unknown) => string | undefined;
  onClose: () => void;
}

/** Exports a document that has one format and no options. Both kinds require VIP. */
export function DocumentExportSheet({ visible, ...props }: DocumentExportSheetProps) {
  return visible ? <OpenDocumentExportSheet {...props} /> : null;
}

function OpenDocumentExportSheet({
  kind,
  title,
  subtitle,
  build,
  getErrorMessage,
  onClose,
}: Omit<DocumentExportSheetProps, 'visible'>) {
  const { t } = useTranslation('exporting');
  const isFocused = useIsFocused();
  const isVip = useIsVip();
  const isPdf = kind === 'mistakePdf';
  const extension = isPdf ? 'pdf' : 'docx';
  const controller = useExport({
    createJob: async () => ({
      kind,
      isVip,
      hd: false,
      exportCount: 1,
      buildFile: async (context) => createExportFile(title, extension, await build(context)),
    }),
    getErrorMessage,
    onExported: onClose,
  });

  return (
    <Sheet
      visible={isFocused}
      title={t('title.export')}
      dismissible={controller.state.status !== 'running'}
      onClose={onClose}
    >
      <Row gap={12} padding={12} radius="button" background="background" borderColor="border">
        <IconTile icon={isPdf ? 'file' : 'file-text'} tone={isPdf ? 'primary' : 'info'} size={48} />
        <Column flex={1}>
          <Text variant="strong" numberOfLines={2}>{`${title}.${extension}`}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      <ExportActions controller={controller} fileType={isPdf ? 'pdf' : 'word'} canPrint={isPdf} />
    </Sheet>
  );
}
