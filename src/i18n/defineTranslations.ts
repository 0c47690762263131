interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/** Chinese has no singular form, so it omits the `_one` keys. */
type ChineseTranslations<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseTranslations<English[Key]>;
};

/** Declares one i18next namespace. A key that is missing in Chinese is a type error. */
export function defineTranslations<English extends TranslationTree>(translations: {
  en: English;
  zh: ChineseTranslations<NoInfer<English>>;
}): { en: English; zh: ChineseTranslations<English> } {
  return translations;
}
