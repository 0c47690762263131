import { defineTranslations } from '../defineTranslations';

export const exporting = defineTranslations({ en: {}, zh: {} });
