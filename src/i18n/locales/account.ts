import { defineTranslations } from '../defineTranslations';

export const account = defineTranslations({
  en: {
    signIn: { action: 'Sign in' },
    subtitle: { local: 'Saved on this phone' },
    help: { openFailed: 'That page couldn’t be opened.' },
    notices: {
      expired: 'Sign in again to keep syncing.',
      accountDeleted: 'Your account and its data were deleted.',
    },
  },
  zh: {
    signIn: { action: '登录' },
    subtitle: { local: '已保存在本机' },
    help: { openFailed: '无法打开该页面。' },
    notices: { expired: '请重新登录，以继续同步。', accountDeleted: '账号及其数据已删除。' },
  },
});
