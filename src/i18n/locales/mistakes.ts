import { defineTranslations } from '../defineTranslations';

export const mistakes = defineTranslations({ en: {}, zh: {} });
