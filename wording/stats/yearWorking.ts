import { plural } from '@lingui/core/macro';

import type { Period } from '@/domain/figures/periods';
import type { TankSum } from '@/domain/log/tanks';
import type { Formats } from '@/utils/formats';

export function boughtText({ fillUpCount: count, ...period }: Period, formats: Formats): string {
  const [n, volume] = [formats.integer(count), formats.volume(period.volume)];
  return plural(count, {
    one: `You bought ${volume} in ${n} fill-up.`,
    other: `You bought ${volume} in ${n} fill-ups.`,
  });
}

export function averageText(average: TankSum, formats: Formats): string {
  const [count, n, distanceOnVolume] = [
    average.tankCount,
    formats.integer(average.tankCount),
    formats.fuelUse(average),
  ];
  return plural(count, {
    one: `The average covers ${n} tank: ${distanceOnVolume}.`,
    other: `The average covers ${n} tanks: ${distanceOnVolume}.`,
  });
}

export function pricedText(count: number, formats: Formats): string {
  const [n, unit] = [formats.integer(count), formats.distanceUnit];
  return plural(count, {
    one: `The cost per ${unit} covers ${n} tank with prices.`,
    other: `The cost per ${unit} covers ${n} tanks with prices.`,
  });
}
