import type { HtmlToPdf } from '@/platform/htmlToPdf';
import type { FakeDependencies } from './fakePlatform';

export function createFakeHtmlToPdf(_dependencies: FakeDependencies): HtmlToPdf {
  return {};
}
