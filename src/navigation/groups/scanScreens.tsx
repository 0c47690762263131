import type { ScanMode } from '@/domain/page';

export type ScanParamList = {
  Capture: { mode?: ScanMode; startWithImport?: boolean } | undefined;
  Adjust: undefined;
  /** Replaces the photo of a saved page. */
  RetakePage: { pageId: string };
  /** Reopens the corners of a saved page. */
  AdjustPage: { pageId: string };
};

export const scanScreens = null;
