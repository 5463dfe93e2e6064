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
import { monthOf } from '@/services/domain/days';
import { periodFigures, yearsOf } from '@/services/domain/periods';
import type { Service } from '@/services/domain/records';
import { costOf, servicesByYear } from '@/services/domain/runningCosts';
import { space } from '@/theme';

import { MonthBars } from './MonthBars';

/** One year's figures at a time, starting with the newest. `services` are left empty until one has a cost. */
export function YearCard({ services }: { services: readonly Service[] }) {
  const { history, months, doubts, locale, formats } = useLogbook();
  const paid = servicesByYear(services.filter(({ cost }) => cost !== null));
  const years = [...new Set([...yearsOf(months), ...paid.keys()])].sort();
  const [wanted, setWanted] = useState('');
  if (years.length === 0) return null;
  const index = years.includes(wanted) ? years.indexOf(wanted) : years.length - 1;
  const year = periodFigures(history, years[index]!);
  const { spend, distance, notLogged } = year;
  const noTank = 'No full-to-full tank';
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
        <Summary
          testID="stat-year-spend"
          label={paid.size > 0 ? 'Fuel' : 'Spend'}
          value={spend === null ? null : formats.money(spend)}
          missing={year.unpriced > 0 ? 'No prices' : 'No fill-ups'}
        />
        <Summary
          testID="stat-year-distance"
          label="Distance"
          value={distance === null ? null : formats.distanceValue(distance)}
          missing="No readings"
          unit={formats.distanceUnit}
        />
        <EconomySummary testID="stat-year-average" fuelUse={year.average} missing={noTank} />
        <Summary
          testID="stat-year-cost-per-distance"
          label={`Cost per ${formats.distanceUnit}`}
          value={priced ? formats.costPerDistance(priced.costPerDistance) : null}
          missing={year.average ? 'No tank with a price' : noTank}
        />
        {paid.size > 0 && (
          <Summary
            testID="stat-year-services"
            label="Services"
            value={formats.money(costOf(paid.get(year.name) ?? []) ?? 0)}
          />
        )}
      </Summaries>
      {notLogged && (
        <Detail tone="muted">
          {`Plus ${formats.distance(notLogged.distance)} not logged since ${locale.month(monthOf(notLogged.since), 'long')}.`}
        </Detail>
      )}
      {spend !== null && year.unpriced > 0 && (
        <Detail tone="muted">Spend leaves out {formats.count(year.unpriced, 'fill-up')} with no price.</Detail>
      )}
      {doubt && <DoubtChip doubt={doubt} />}
      {spend !== null && <MonthBars year={year.name} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
