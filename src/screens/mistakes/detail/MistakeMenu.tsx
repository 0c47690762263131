import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/DeletionDialog';
import { IconButton, OptionSheet, type SheetOption } from '@/components/ui';
import type { Mistake, SourcePaper } from '@/services/mistakes/mistakes';

type Action = 'edit' | 'touchUp' | 'openSource' | 'delete';

export function MistakeMenu({
  mistake,
  sourcePaper,
}: {
  mistake: Mistake;
  sourcePaper?: SourcePaper | null;
}) {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);

  const options: SheetOption<Action>[] = [
    { value: 'edit', icon: 'edit-3', label: t('common:edit'), description: t('menu.editHint') },
    {
      value: 'touchUp',
      icon: 'eraser',
      label: t('menu.touchUp'),
      description: t(mistake.blankHash ? 'menu.touchUpHint' : 'blank.notReady'),
      disabled: !mistake.blankHash,
    },
    ...(sourcePaper
      ? [
          {
            value: 'openSource',
            icon: 'file-text',
            label: t('menu.openSource'),
            description: sourcePaper.title,
          } as const,
        ]
      : []),
    { value: 'delete', icon: 'trash-2', label: t('common:delete'), destructive: true },
  ];
  const actions: Record<Action, () => void> = {
    edit: () => navigation.navigate('EditMistake', { mistakeId: mistake.id }),
    touchUp: () => navigation.navigate('TouchUp', { target: 'mistake', id: mistake.id }),
    openSource: () =>
      sourcePaper && navigation.navigate('PaperDetail', { paperId: sourcePaper.id }),
    delete: () => setOverlay('delete'),
  };

  return (
    <>
      <IconButton
        icon="more-horizontal"
        variant="header"
        label={t('common:more')}
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        visible={overlay === 'menu'}
        title={t('menu.title')}
        options={options}
        onSelect={(action) => actions[action]()}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'delete' && (
        <DeletionDialog
          kind="mistakes"
          ids={[mistake.id]}
          onDeleted={navigation.goBack}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
