import { i18n } from '@lingui/core';

import { countText } from './counts';
import { memoizeText } from './memoize';
import { UNIT_LABELS } from './unitLabels';

const JAPANESE = /^[\u3040-\u9FFF]/;

/** A number's last digit and its unit, in the language in use, which is the key. The longest unit is tried first. */
const numberAndUnit = memoizeText((_language) => {
  const times = (['day', 'month', 'year'] as const).flatMap((noun) => [1, 2].map((n) => countText(n, '', noun).trim()));
  const units = [...Object.values(UNIT_LABELS), ...times].sort((a, b) => b.length - a.length);
  const choices = units.join('|').replace(/[().]/g, '\\$&');
  return new RegExp(`(\\p{Nd}\\u2069?\\u200E?)( ?)(${choices})`, 'gu');
});

/** Keeps each number on one line with its unit. Japanese has no space between them, but may break there too. */
export function withUnitsAttached(text: string): string {
  return text.replace(numberAndUnit(i18n.locale), (_, digit: string, space: string, unit: string) => {
    const joiner = space ? '\u00A0' : JAPANESE.test(unit) ? '\u2060' : '';
    return digit + joiner + unit.replace(/ /g, '\u00A0');
  });
}
