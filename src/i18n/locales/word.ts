import { defineTranslations } from '../defineTranslations';

export const word = defineTranslations({ en: {}, zh: {} });
