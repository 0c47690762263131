import { useTranslation } from 'react-i18next';

import { SegmentedControl, type BoxProps } from '@/components/ui';
import type { PageVersion } from '@/domain/exportPlan';
import type { PaperMode } from '@/domain/page';

/** A downloaded or converted paper has only one image of each page. */
export function hasTwoVersions(mode: PaperMode): boolean {
  return mode === 'erase' || mode === 'notes';
}

/** Notes keep their handwriting, so their processed version is not called blank. */
export function getVersionKey(
  version: PageVersion,
  mode: PaperMode,
): `version.${PageVersion | 'notes'}` {
  return `version.${version === 'blank' && mode === 'notes' ? 'notes' : version}`;
}

interface VersionControlProps extends BoxProps {
  mode: PaperMode;
  value: PageVersion;
  onChange: (version: PageVersion) => void;
}

export function VersionControl({ mode, ...props }: VersionControlProps) {
  const { t } = useTranslation('papers');
  return (
    <SegmentedControl<PageVersion>
      label={t('version.label')}
      options={[
        { value: 'original', label: t('version.original'), icon: 'edit-3' },
        { value: 'blank', label: t(getVersionKey('blank', mode)), icon: 'file' },
      ]}
      {...props}
    />
  );
}
