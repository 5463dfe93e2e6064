import { msg } from '@lingui/core/macro';

import type { EconomyUnit, Unit } from '@/domain/numbers/units';

import { translated } from './translated';

export const UNIT_LABELS: Record<Unit | EconomyUnit, string> = translated({
  km: msg({ message: 'km', context: 'unit' }),
  mi: msg({ message: 'mi', context: 'unit' }),
  L: msg({ message: 'L', context: 'unit' }),
  galUS: msg({ message: 'US gal', context: 'unit' }),
  galUK: msg({ message: 'UK gal', context: 'unit' }),
  mpgUS: msg({ message: 'MPG (US)', context: 'unit' }),
  mpgUK: msg({ message: 'MPG (UK)', context: 'unit' }),
  l100km: msg({ message: 'L/100km', context: 'unit' }),
  kmL: msg({ message: 'km/L', context: 'unit' }),
});

/** For screen readers, which would spell the labels out. */
export const UNIT_WORDS: Record<EconomyUnit, string> = translated({
  mpgUS: msg`miles per US gallon`,
  mpgUK: msg`miles per UK gallon`,
  l100km: msg`litres per 100 kilometres`,
  kmL: msg`kilometres per litre`,
});
