import { languages, locales } from '@reforco/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';

interface Strings {
  [key: string]: string | Strings;
}

type SameKeys<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : SameKeys<Source[Key]>;
};

type Uncounted<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type StringKey<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string
    ? Uncounted<Key>
    : `${Key}.${StringKey<Source[Key]>}`;
}[keyof Source & string];

export type Translate<Source> = (
  key: StringKey<Source>,
  values?: Record<string, string | number>,
) => string;

/**
 * Registers one feature's texts and returns the hook that reads them. `{{name}}` is filled in, and
 * `key_one` or `key_other` is chosen by `count`.
 */
export function defineStrings<Source extends Strings>(
  namespace: string,
  strings: { en: Source; pt: NoInfer<SameKeys<Source>> },
): () => Translate<Source> {
  for (const language of languages) {
    i18n.addResourceBundle(locales[language], namespace, strings[language]);
  }
  return function useStrings() {
    const { t } = useTranslation(namespace);
    return useCallback(
      (key: string, values?: Record<string, string | number>) =>
        t(key, {
          replace: values,
          count: typeof values?.count === 'number' ? values.count : undefined,
        }),
      [t],
    );
  };
}
