import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, PageDimming, PageThumbnail, Spinner, type BoxProps } from '@/components/ui';
import { useImageUri, type ImageSource } from '@/hooks/useImageUri';

interface PageImageProps extends BoxProps {
  source: ImageSource;
  /** The accessible name. */
  label: string;
  /** Decodes every pixel, for a page that can be zoomed. */
  fullResolution?: boolean;
}

/** A stored or final image on white paper. The caller gives it a size. */
export function PageImage({ source, label, fullResolution, children, ...props }: PageImageProps) {
  const { t } = useTranslation('result');
  const { data: uri, isError } = useImageUri(source);
  return (
    <Column center clip background="page" radius="page" {...props}>
      {uri && (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={!fullResolution}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && (isError ? <Badge icon="cloud-off" label={t('notDownloaded')} /> : <Spinner />)}
      <PageDimming />
      {children}
    </Column>
  );
}

type StoredThumbnailProps = Omit<Parameters<typeof PageThumbnail>[0], 'uri'> & {
  hash: string | null | undefined;
};

export function StoredThumbnail({ hash, ...props }: StoredThumbnailProps) {
  return <PageThumbnail uri={useImageUri(hash).data} {...props} />;
}
