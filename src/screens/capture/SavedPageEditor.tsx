import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomPanel,
  Button,
  ConfirmDialog,
  FieldError,
  PlainHeader,
  useAndroidBackButton,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Sheet } from '@/domain/scan';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalQuery';
import { areQuadsEqual } from '@/imaging/quad';
import type { EditSheet } from '@/services/scans/draft';
import { findSavedPage, replaceSavedPage, type SavedPage } from '@/services/scans/savedPages';

import { RetakeCamera } from './camera/RetakeCamera';
import { SheetEditor } from './editor/SheetEditor';
import { SheetTools } from './editor/SheetTools';
import { QueryFallback } from './QueryFallback';

function isSamePage(first: Sheet, second: Sheet): boolean {
  return (
    first.sourceHash === second.sourceHash &&
    first.rotation === second.rotation &&
    areQuadsEqual(first.corners, second.corners)
  );
}

function getWarningKey(page: SavedPage): 'message' | 'layoutMessage' | 'wordMessage' {
  if (page.mode === 'word') return 'wordMessage';
  return page.hasLayout ? 'layoutMessage' : 'message';
}

function LoadedPageEditor({
  page,
  startsWithCamera,
}: {
  page: SavedPage;
  startsWithCamera: boolean;
}) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(page.sheet);
  const [isRetaking, setIsRetaking] = useState(startsWithCamera);
  const [isWarning, setIsWarning] = useState(false);
  const replace = useLocalMutation((workspace) => replaceSavedPage(workspace, page, sheet));
  const isUnchanged = isSamePage(sheet, page.sheet);

  useEffect(() => {
    if (replace.isSuccess) navigation.goBack();
  }, [navigation, replace.isSuccess]);

  function closeCamera(): void {
    if (startsWithCamera && isUnchanged) navigation.goBack();
    else setIsRetaking(false);
  }
  useAndroidBackButton(closeCamera, isRetaking);

  function editSheet(edit: EditSheet): void {
    setSheet((current) => ({ ...current, ...edit(current) }));
  }

  function replacePage(): void {
    setIsWarning(false);
    replace.mutate();
  }

  function applyChanges(): void {
    if (isUnchanged) navigation.goBack();
    else if (page.hasStrokes || page.hasLayout) setIsWarning(true);
    else replacePage();
  }

  if (isRetaking) {
    return (
      <RetakeCamera
        onSheet={(retaken) => {
          setSheet(retaken);
          setIsRetaking(false);
        }}
        onClose={closeCamera}
      />
    );
  }
  const editorProps = { sheet, onEdit: editSheet, onRetake: () => setIsRetaking(true) };
  return (
    <>
      <PlainHeader
        title={t('adjustTitles.tools')}
        subtitle={t('common:pageNumber', { number: page.index + 1 })}
        onClose={navigation.goBack}
      />
      <SheetEditor {...editorProps} />
      <BottomPanel gap={14}>
        <SheetTools {...editorProps} />
        {replace.isError && <FieldError message={t('common:saveFailed')} />}
        <Button
          icon="check"
          label={t('updatePage')}
          busy={replace.isPending}
          onPress={applyChanges}
        />
      </BottomPanel>
      <ConfirmDialog
        visible={isWarning}
        icon="alert-triangle"
        title={t('replace.title')}
        message={t(`replace.${getWarningKey(page)}`)}
        confirmLabel={t('replace.confirm')}
        onConfirm={replacePage}
        onCancel={() => setIsWarning(false)}
      />
      <UnsavedChangesGuard
        hasChanges={!isUnchanged && !replace.isSuccess}
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
      />
    </>
  );
}

/** Changes the corners or the photo of a saved page. Nothing is stored until the user confirms. */
export function SavedPageEditor({
  pageId,
  startsWithCamera,
}: {
  pageId: string;
  startsWithCamera: boolean;
}) {
  const navigation = useNavigation();
  const page = useLocalQuery(['savedPage', pageId], (storage) => findSavedPage(storage, pageId));
  return page.data ? (
    <LoadedPageEditor page={page.data} startsWithCamera={startsWithCamera} />
  ) : (
    <QueryFallback query={page} onClose={navigation.goBack} />
  );
}
