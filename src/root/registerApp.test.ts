import { i18n } from '@/i18n';

jest.mock('./App', () => ({ App: () => null }));

test('a count of 1 is translated into Chinese on an engine without Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('./registerApp');
  expect(i18n.t('papers:paperCount', { count: 1, lng: 'zh' })).toBe('1 份试卷');
});
