import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { Sum } from '@/components/stats/WorkingPanel';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import type { Period } from '@/domain/figures/periods';
import { subtract } from '@/domain/numbers/decimal';
import type { VehiclePeriod } from '@/domain/service-book/vehicleComparison';
import { space } from '@/theme';
import { perDistanceNotes } from '@/wording/stats/runningCostsStat';
import { costPerDistanceSum, distanceSum, economySum } from '@/wording/stats/sums';
import { averageText, boughtText, pricedText } from '@/wording/stats/yearWorking';

function Readings({ driven: { opening, closing, distance } }: { driven: NonNullable<Period['driven']> }) {
  const { formats } = useLogbook();
  return (
    <>
      <Summaries>
        <Summary
          label={t({ message: 'Opening reading', comment: 'The odometer at the start of a period.' })}
          value={formats.distanceValue(opening.odometer)}
          unit={formats.distanceUnit}
          caption={formats.date(opening.date)}
        />
        <Summary
          label={t({ message: 'Closing reading', comment: 'The odometer at the end of a period.' })}
          value={formats.distanceValue(closing.odometer)}
          unit={formats.distanceUnit}
          caption={formats.date(closing.date)}
        />
      </Summaries>
      {subtract(closing.odometer, opening.odometer) === distance ? (
        <Sum text={distanceSum(opening, closing, formats)} />
      ) : (
        <Detail>{t`Some fill-ups between these two are dated in other years, and their distance counts there.`}</Detail>
      )}
    </>
  );
}

/** How a year's figures are worked out. */
export function YearWorking({ period, costs }: VehiclePeriod) {
  const { driven, average, estimate } = period;
  const { vehicle, formats } = useLogbook();
  const unit = useEconomyUnit();
  const priced = average?.priced;
  return (
    <View testID="year-working" style={styles.working}>
      {driven && <Readings driven={driven} />}
      {period.fillUpCount > 0 && <Detail>{boughtText(period, formats)}</Detail>}
      {average && (
        <>
          <Detail>{averageText(average, formats)}</Detail>
          <Sum text={economySum(average, vehicle, unit, formats)} />
        </>
      )}
      {estimate && (
        <>
          <Detail>{t`Estimated from ${{ distanceOnVolume: formats.fuelUse(estimate) }}`}</Detail>
          <Sum text={economySum(estimate, vehicle, unit, formats)} />
          {estimate.priced && costs.services === 0 && <Sum text={costPerDistanceSum(estimate.priced, formats)} />}
        </>
      )}
      {costs.services > 0 && perDistanceNotes(costs, formats).map((note) => <Detail key={note}>{note}</Detail>)}
      {priced && costs.services === 0 && (
        <>
          <Detail>{pricedText(priced.count, formats)}</Detail>
          <Sum text={costPerDistanceSum(priced, formats)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ working: { gap: space.sm, padding: space.md, paddingTop: 0 } });
