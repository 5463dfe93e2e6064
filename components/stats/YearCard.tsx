import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Detail, Heading } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Stepper } from '@/components/base/Stepper';
import { Summaries, Summary } from '@/components/base/Summary';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { EconomySummary } from '@/components/economy/EconomySummary';
import { useLogbook } from '@/contexts/LogbookContext';
import { spendOf, yearFigures, yearsOf } from '@/services/domain/periods';
import { space } from '@/theme';

import { MonthBars } from './MonthBars';

const NONE = '–';

/** One year's figures at a time, starting with the newest. Needs a fill-up. */
export function YearCard() {
  const { history, months, doubts, locale, formats } = useLogbook();
  const years = yearsOf(months);
  const [wanted, setWanted] = useState('');
  const index = years.includes(wanted) ? years.indexOf(wanted) : years.length - 1;
  const year = yearFigures(history, months, years[index]!);
  const spend = spendOf(year);
  const priced = year.average?.priced;
  const doubt = doubts.all.find(({ fillUp }) => fillUp.date.startsWith(year.name));
  return (
    <Panel testID="year-card" style={styles.card}>
      <Stepper noun="year" index={index} count={years.length} onChange={(chosen) => setWanted(years[chosen]!)}>
        <Heading testID="stat-year" size="lg" weight="bold" aria-live="polite" style={layout.centredText}>
          {locale.year(year.name)}
        </Heading>
      </Stepper>
      <Summaries>
        <Summary testID="stat-year-spend" label="Spend" value={spend === null ? NONE : formats.money(spend)} />
        <Summary
          testID="stat-year-distance"
          label="Distance"
          value={formats.distanceValue(year.distance)}
          unit={formats.distanceUnit}
        />
        <EconomySummary testID="stat-year-average" fuelUse={year.average} />
        <Summary
          testID="stat-year-cost-per-distance"
          label={`Cost per ${formats.distanceUnit}`}
          value={priced ? formats.costPerDistance(priced.costPerDistance) : NONE}
        />
      </Summaries>
      {year.unpriced > 0 && (
        <Detail tone="muted">Spend leaves out {formats.count(year.unpriced, 'fill-up')} with no price.</Detail>
      )}
      {doubt && <DoubtChip doubt={doubt} />}
      {spend !== null && <MonthBars year={year} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
