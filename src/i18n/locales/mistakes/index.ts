import { defineTranslations } from '../../defineTranslations';
import { en } from './en';
import { zh } from './zh';

export const mistakes = defineTranslations({ en, zh });
