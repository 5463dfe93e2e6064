// Hermes has no plural rules. Every platform gets these, so that the tests run what a phone does.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { i18n } from '@lingui/core';

import * as english from '@/locales/en.po';

/** Each language's messages and plural rules, which are loaded only if it is used. English is always there to fall back on. */
const LANGUAGES = {
  en: () => [english] as const,
  'en-GB': () => [import('@/locales/en-GB.po')] as const,
  de: () => [import('@/locales/de.po'), import('@formatjs/intl-pluralrules/locale-data/de.js')] as const,
  es: () => [import('@/locales/es.po'), import('@formatjs/intl-pluralrules/locale-data/es.js')] as const,
  'es-419': () => [import('@/locales/es-419.po'), import('@formatjs/intl-pluralrules/locale-data/es.js')] as const,
  fr: () => [import('@/locales/fr.po'), import('@formatjs/intl-pluralrules/locale-data/fr.js')] as const,
  id: () => [import('@/locales/id.po'), import('@formatjs/intl-pluralrules/locale-data/id.js')] as const,
  ja: () => [import('@/locales/ja.po'), import('@formatjs/intl-pluralrules/locale-data/ja.js')] as const,
  'pt-BR': () => [import('@/locales/pt-BR.po'), import('@formatjs/intl-pluralrules/locale-data/pt.js')] as const,
};

export type Language = keyof typeof LANGUAGES;

/** The languages that have a second text, and the regions that get it. */
const REGIONAL: Partial<Record<Language, readonly [Language, RegExp]>> = {
  en: ['en-GB', /-(GB|IE|AU|NZ|IN|ZA|SG)\b/],
  es: ['es-419', /-(419|AR|BO|BR|BZ|CL|CO|CR|CU|DO|EC|GT|HN|MX|NI|PA|PE|PR|PY|SV|US|UY|VE)\b/],
};

const baseOf = (tag: string) => tag.split(/[-@]/)[0]!;

/** The first of the device's languages that the app speaks, or else English. */
export function languageFor(tags: readonly string[]): Language {
  for (const tag of tags) {
    const language = (Object.keys(LANGUAGES) as Language[]).find((one) => baseOf(one) === baseOf(tag));
    if (!language) continue;
    const regional = REGIONAL[language];
    return regional?.[1].test(tag) ? regional[0] : language;
  }
  return 'en';
}

/** Gives a function that puts the language in use, or English if it could not be loaded, and says which. */
export async function loadLanguage(language: Language): Promise<() => Language> {
  const [locale, messages] = await Promise.all(LANGUAGES[language]()).then(
    ([loaded]) => [language, loaded.messages] as const,
    () => ['en', english.messages] as const,
  );
  // Plural rules are asked for by the bare language, since matching a region would need `Intl.Locale`.
  return () => (i18n.loadAndActivate({ locale, locales: [baseOf(locale)], messages }), locale);
}
