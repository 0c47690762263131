import { defineTranslations } from '../defineTranslations';

export const papers = defineTranslations({ en: {}, zh: {} });
