import { defineTranslations } from '../defineTranslations';

export const recovery = defineTranslations({
  en: {
    title: 'Something went wrong',
    message: 'Your saved papers are safe. If this keeps happening, free up some storage.',
  },
  zh: {
    title: '出了点问题',
    message: '已保存的试卷不受影响。如果反复出现，请清理一些存储空间。',
  },
});
