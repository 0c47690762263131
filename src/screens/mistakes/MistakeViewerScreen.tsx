import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasuredArea } from '@/components/page/MeasuredArea';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import { BottomPanel, GradientHeader, Screen, SegmentedControl } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import type { Mistake } from '@/services/mistakes/mistakes';

import { useCropVersion, type CropVersion } from './shared/CropImage';
import { MistakeLoader } from './shared/MistakeLoader';

function MistakeViewer({
  mistake,
  initialVersion,
}: {
  mistake: Mistake;
  initialVersion: CropVersion;
}) {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const [version, setVersion] = useState(initialVersion);
  const { source, label } = useCropVersion(mistake, version);
  return (
    <Screen>
      <GradientHeader
        title={t('detail.title', { subject: t(`common:subjects.${mistake.subject}`) })}
        subtitle={t('viewer.hint')}
        onClose={navigation.goBack}
      />
      <MeasuredArea>
        {(container) =>
          source && (
            <ZoomablePage container={container} imageSize={mistake} source={source} label={label} />
          )
        }
      </MeasuredArea>
      <BottomPanel>
        <SegmentedControl<CropVersion>
          label={t('viewer.version')}
          value={version}
          onChange={setVersion}
          options={[
            { value: 'answered', icon: 'edit-3', label: t('viewer.answered') },
            {
              value: 'blank',
              icon: 'eraser',
              label: t('viewer.blank'),
              disabled: !mistake.blankHash,
            },
          ]}
        />
      </BottomPanel>
    </Screen>
  );
}

export function MistakeViewerScreen({ route: { params } }: ScreenProps<'MistakeViewer'>) {
  return (
    <MistakeLoader mistakeId={params.mistakeId}>
      {(mistake) => <MistakeViewer mistake={mistake} initialVersion={params.version} />}
    </MistakeLoader>
  );
}
