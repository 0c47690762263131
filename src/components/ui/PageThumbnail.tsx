import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Column, type BoxProps } from './Box';
import { Icon } from './Icon';

/** Height divided by width of an A4 page in portrait orientation. */
export const PAGE_ASPECT_RATIO = 297 / 210;

/** Dims the page image under it in the dark scheme. Pages are never inverted. */
export function PageDimming() {
  return (
    <Column background="pageDimming" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]} />
  );
}

interface PageThumbnailProps extends BoxProps {
  /** Without a URI, an empty page is shown. */
  uri?: string | null;
  width: number;
  /** Defaults to the height of an A4 page of the given width. */
  height?: number;
  contentFit?: ImageContentFit;
}

export function PageThumbnail({
  uri,
  width,
  height = Math.round(width * PAGE_ASPECT_RATIO),
  contentFit = 'cover',
  children,
  ...props
}: PageThumbnailProps) {
  return (
    <Column
      center
      clip
      width={width}
      height={height}
      radius={width < 80 ? 'thumbnail' : 'page'}
      background="page"
      borderColor="pageBorder"
      {...props}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={contentFit}
          contentPosition={contentFit === 'cover' ? 'top' : 'center'}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="file-text" size={Math.min(32, width / 2)} color="borderStrong" />
      )}
      <PageDimming />
      {children}
    </Column>
  );
}
