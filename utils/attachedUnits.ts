import { i18n } from '@lingui/core';

import { countText } from './counts';
import { UNIT_LABELS } from './unitLabels';

const JAPANESE = /^[\u3040-\u9FFF]/;

const patterns = new Map<string, RegExp>();

/** A number's last digit and its unit, in the language in use. The longest unit is tried first. */
function numberAndUnit(): RegExp {
  if (!patterns.has(i18n.locale)) {
    const times = (['day', 'month', 'year'] as const).flatMap((noun) =>
      [1, 2].map((n) => countText(n, '', noun).trim()),
    );
    const units = [...Object.values(UNIT_LABELS), ...times].sort((a, b) => b.length - a.length);
    const choices = units.join('|').replace(/[().]/g, '\\$&');
    patterns.set(i18n.locale, new RegExp(`(\\p{Nd}\\u2069?\\u200E?)( ?)(${choices})`, 'gu'));
  }
  return patterns.get(i18n.locale)!;
}

/** Keeps each number on one line with its unit. Japanese has no space between them, but may break there too. */
export function withUnitsAttached(text: string): string {
  return text.replace(numberAndUnit(), (_, digit: string, space: string, unit: string) => {
    const joiner = space ? '\u00A0' : JAPANESE.test(unit) ? '\u2060' : '';
    return digit + joiner + unit.replace(/ /g, '\u00A0');
  });
}
