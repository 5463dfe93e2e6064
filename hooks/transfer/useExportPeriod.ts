import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { isDay, yearOf } from '@/domain/numbers/days';
import { datesOfYear } from '@/services/transfer/export/csv';
import { today } from '@/utils/clock';

/** As the pickers give them, so either may be half typed. */
export interface TypedDates {
  readonly from: string;
  readonly to: string;
}

function problemWith({ from, to }: TypedDates): string | null {
  if (!isDay(from) || !isDay(to)) return t`Enter both dates`;
  return from > to ? t`The first date is after the last` : null;
}

/** The days to export: all, one of the years that have records, or any others. It stays as chosen whatever else changes. */
export function useExportPeriod(years: readonly string[]) {
  const locale = useLocale();
  const [period, setPeriod] = useState<string | TypedDates | null>(null);
  const year = typeof period === 'string' ? period : null;
  const typed = typeof period === 'string' ? null : period;
  const listed = [...new Set(year ? [...years, year] : years)].sort().reverse();

  function startTyping() {
    const { from, to } = datesOfYear(year ?? listed[0] ?? yearOf(today()));
    setPeriod(typed ?? { from, to });
  }
  const choices = [
    { label: t`All years`, isChosen: period === null, onPress: () => setPeriod(null) },
    { label: t`Choose dates`, isChosen: typed !== null, onPress: startTyping },
    // The years make way for the pickers.
    ...(typed ? [] : listed).map((one) => ({
      label: locale.year(one),
      isChosen: one === year,
      onPress: () => setPeriod(one),
    })),
  ];
  const { from = '', to = '' } = year ? datesOfYear(year) : (typed ?? {});
  return {
    choices,
    typed,
    setTyped: (dates: TypedDates) => setPeriod(dates),
    problem: typed && problemWith(typed),
    dates: isDay(from) && isDay(to) ? { from, to } : null,
  };
}
