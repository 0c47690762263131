import { namespaces } from '.';

function flattenTranslations(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return text.match(/{{\w+}}/g) ?? [];
}

test.each(Object.entries(namespaces))(
  'the Chinese %s texts use only placeholders that the English ones have',
  (_name, { en, zh }) => {
    const englishTexts = new Map(flattenTranslations(en));
    const unknownPlaceholders = flattenTranslations(zh).flatMap(([key, text]) =>
      listPlaceholders(text)
        .filter((placeholder) => !englishTexts.get(key)!.includes(placeholder))
        .map((placeholder) => `${key}: ${placeholder}`),
    );
    expect(unknownPlaceholders).toEqual([]);
  },
);
