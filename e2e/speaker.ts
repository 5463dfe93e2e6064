import { readFileSync } from 'node:fs';

import { formatter } from '@lingui/format-po';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import { Driver } from './driver';

/** A language's messages by id, each as its English and its compiled translation. */
export function catalogueOf(language) {
  const entries = Object.entries(formatter().parse(readFileSync(`locales/${language}.po`, 'utf8'), {}));
  return new Map(
    entries.map(([id, { message, translation }]) => [id, { message, tokens: compileMessage(translation) }]),
  );
}

/** Rewrites the words of a compiled message, and leaves its placeholders. */
export function withWords(tokens, rewrite) {
  return tokens.map((token) => {
    if (typeof token === 'string') return rewrite(token);
    const [name, kind, forms] = token;
    const rewritten = ([form, text]) => [form, Array.isArray(text) ? withWords(text, rewrite) : text];
    return forms ? [name, kind, Object.fromEntries(Object.entries(forms).map(rewritten))] : token;
  });
}

const escaped = (text) => text.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');

function patternOf(tokens) {
  const part = (token) =>
    typeof token === 'string'
      ? escaped(token)
      : token[2]
        ? `(${Object.values(token[2]).filter(Array.isArray).map(patternOf).join('|')})`
        : '.+';
  return tokens.map(part).join('');
}

/**
 * A driver who is told in English what to press, and finds it in a catalogue's language. A name is a whole message, with
 * its placeholders, or else a driver's own text. If it ends in ", …", more may follow it on the screen.
 */
export class Speaker extends Driver {
  constructor(page, catalogue, locale = 'en-US') {
    super(page);
    this.catalogue = catalogue;
    this.decimalSeparator = (0.5).toLocaleString(locale)[1];
  }

  say(name) {
    if (typeof name !== 'string') return name;
    const english = name.replace(/, …$/, '');
    const patterns = [...this.catalogue.values()]
      .filter(({ message }) => message === english)
      .map(({ tokens }) => patternOf(tokens));
    return new RegExp(`^(${patterns.join('|') || escaped(english)})${english === name ? '$' : '\\s?[,:：]'}`);
  }
}
