import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, type ButtonProps } from '@/components/ui';

/** Without a `folderId`, the empty list is Unfiled or all papers, which only a scan can fill. */
export function EmptyFolder({ folderId }: { folderId?: string | null }) {
  const { t } = useTranslation('papers');
  const navigation = useNavigation();
  const selectionParams = { selectedPaperIds: [], destinationFolderId: folderId };
  const action: ButtonProps = folderId
    ? {
        label: t('folder.emptyAction'),
        icon: 'plus',
        onPress: () => navigation.dispatch(StackActions.push('PaperList', selectionParams)),
      }
    : { label: t('scan'), icon: 'camera', onPress: () => navigation.navigate('Capture') };
  return (
    <Column paddingTop={48}>
      <EmptyState
        icon="folder"
        title={t('folder.emptyTitle')}
        message={t(folderId ? 'folder.emptyMessage' : 'empty.message')}
        action={action}
      />
    </Column>
  );
}
