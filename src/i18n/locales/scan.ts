import { defineTranslations } from '../defineTranslations';

export const scan = defineTranslations({ en: {}, zh: {} });
