import { defineTranslations } from '../defineTranslations';

export const library = defineTranslations({ en: {}, zh: {} });
