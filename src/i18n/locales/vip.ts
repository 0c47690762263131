import { defineTranslations } from '../defineTranslations';

export const vip = defineTranslations({ en: {}, zh: {} });
