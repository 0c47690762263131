import { defineTranslations } from '../defineTranslations';

export const account = defineTranslations({ en: {}, zh: {} });
