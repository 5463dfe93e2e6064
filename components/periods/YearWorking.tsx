import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { Summaries, Summary } from '@/components/base/Summary';
import { costPerDistanceSum, distanceSum, economySum } from '@/components/stats/sums';
import { Sum } from '@/components/stats/WorkingPanel';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { subtract } from '@/services/domain/decimal';
import type { Period } from '@/services/domain/periods';
import { space } from '@/theme';

function Readings({ driven: { opening, closing, distance } }: { driven: NonNullable<Period['driven']> }) {
  const { formats } = useLogbook();
  return (
    <>
      <Summaries>
        <Summary
          label="Opening reading"
          value={formats.distanceValue(opening.odometer)}
          unit={formats.distanceUnit}
          caption={formats.date(opening.date)}
        />
        <Summary
          label="Closing reading"
          value={formats.distanceValue(closing.odometer)}
          unit={formats.distanceUnit}
          caption={formats.date(closing.date)}
        />
      </Summaries>
      {subtract(closing.odometer, opening.odometer) === distance ? (
        <Sum text={distanceSum(opening, closing, formats)} />
      ) : (
        <Detail>Some fill-ups between these two are dated in other years, and their distance counts there.</Detail>
      )}
    </>
  );
}

/** How a year's figures are worked out. */
export function YearWorking({ period: { driven, average, fillUpCount, volume } }: { period: Period }) {
  const { vehicle, formats } = useLogbook();
  const unit = useEconomyUnit();
  const priced = average?.priced;
  return (
    <View testID="year-working" style={styles.working}>
      {driven && <Readings driven={driven} />}
      <Detail>{`You bought ${formats.volume(volume)} in ${formats.count(fillUpCount, 'fill-up')}.`}</Detail>
      {average && (
        <>
          <Detail>{`The average is of ${formats.count(average.tankCount, 'tank')}: ${formats.fuelUse(average)}.`}</Detail>
          <Sum text={economySum(average, vehicle, unit, formats)} />
        </>
      )}
      {priced && (
        <>
          <Detail>{`The cost per ${formats.distanceUnit} is of ${formats.count(priced.tankCount, 'tank')} with prices.`}</Detail>
          <Sum text={costPerDistanceSum(priced, formats)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ working: { gap: space.sm, padding: space.md, paddingTop: 0 } });
