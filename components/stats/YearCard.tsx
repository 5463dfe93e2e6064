import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { LiveText } from '@/components/base/LiveText';
import { Panel } from '@/components/base/Panel';
import { Stepper } from '@/components/base/Stepper';
import { Summaries, Summary } from '@/components/base/Summary';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { InUnit, UnitLabel } from '@/components/economy/EconomyText';
import { PrintYearButton } from '@/components/reports/PrintYearButton';
import { useLogbook } from '@/contexts/LogbookContext';
import { doubtIn } from '@/domain/doubts/openDoubts';
import { costOf, yearsWithCosts } from '@/domain/service-book/runningCosts';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { vehiclePeriodOf } from '@/services/store/derive';
import { space } from '@/theme';
import { periodNotes } from '@/wording/stats/periods';
import { perDistanceText } from '@/wording/stats/stat';

import { MonthBars } from './MonthBars';

/** One year's figures at a time, starting with the newest. */
export function YearCard() {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const readings = useServiceReadings();
  const { vehicle, months, doubts, locale, formats } = logbook;
  const years = yearsWithCosts(months, readings);
  const [wanted, setWanted] = useState('');
  if (years.length === 0) return null;
  const index = years.includes(wanted) ? years.indexOf(wanted) : years.length - 1;
  const withCosts = vehiclePeriodOf(logbook, readings, years[index]!);
  const { period: year, costs } = withCosts;
  const { spend, driven } = year;
  const average = year.average ?? year.estimate;
  const estimated = year.estimate ? t`Estimate` : undefined;
  const hasServices = !!costOf(readings.services);
  const noTank = t`No full-to-full tank`;
  const priced = average?.priced;
  const doubt = doubtIn(doubts, year);
  return (
    <Panel testID="year-card" style={styles.card}>
      <Stepper noun="year" index={index} count={years.length} onChange={(chosen) => setWanted(years[chosen]!)}>
        <LiveText testID="stat-year" role="heading" aria-level={2} size="lg" weight="bold">
          {locale.year(year.name)}
        </LiveText>
      </Stepper>
      <Summaries>
        <Summary
          testID="stat-year-spend"
          label={hasServices ? t`Fuel` : t`Spend`}
          value={spend === null ? null : formats.money(spend)}
          missing={year.unpriced > 0 ? t`No prices` : t`No fill-ups`}
        />
        <Summary
          testID="stat-year-distance"
          label={t`Distance`}
          value={driven && formats.distanceValue(driven.distance)}
          missing={t`No readings`}
          unit={formats.distanceUnit}
        />
        <Summary
          testID="stat-year-average"
          label={t`Average`}
          value={average && <InUnit>{(unit) => formats.economy(average, unit).value}</InUnit>}
          unit={<UnitLabel />}
          missing={noTank}
          caption={estimated}
        />
        <Summary
          testID="stat-year-cost-per-distance"
          label={
            hasServices
              ? t`Fuel cost per ${{ unit: formats.distanceUnit }}`
              : t`Cost per ${{ unit: formats.distanceUnit }}`
          }
          caption={priced ? estimated : undefined}
          value={priced ? formats.costPerDistance(priced.costPerDistance) : null}
          missing={average ? t`No tank with a price` : noTank}
        />
        {hasServices && (
          <>
            <Summary testID="stat-year-services" label={t`Services`} value={formats.money(costs.services)} />
            <Summary
              testID="stat-year-running-costs"
              label={t`Running costs`}
              value={formats.money(costs.total ?? 0)}
              caption={
                costs.perDistance
                  ? perDistanceText(costs.perDistance.total, costs.perDistance.isEstimate, formats)
                  : undefined
              }
            />
          </>
        )}
      </Summaries>
      {periodNotes(withCosts, vehicle.distanceUnit, logbook, formats).map((note) => (
        <Detail key={note} tone="muted">
          {note}
        </Detail>
      ))}
      {doubt && <DoubtChip doubt={doubt} />}
      {spend !== null && <MonthBars year={year.name} />}
      <Button label={t`All years`} size="sm" onPress={() => navigation.navigate('Years')} />
      <PrintYearButton year={year.name} isOnlyYear={years.length === 1} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs } });
