import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { layout } from '@/components/base/layout';
import { exact } from '@/services/domain/decimal';
import type { FillUp } from '@/services/domain/records';
import { odometerOf } from '@/services/domain/stops';
import type { Keep, ListedRow } from '@/services/transfer/import/planVehicle';
import type { VehicleResult } from '@/services/transfer/import/previewVehicle';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

import { RowList } from './RowList';

const KEEP_LABELS: Record<Keep, string> = { mine: 'Keep mine', file: 'Use the file’s', both: 'Keep both' };

const byLine = (rows: readonly ListedRow[]) => [...rows].sort((a, b) => a.line - b.line);

function listed({ line, values, reason }: ListedRow, index: number) {
  return (
    <View key={index}>
      <Detail weight="semibold">{values}</Detail>
      <Detail>{`Line ${line}: ${reason}`}</Detail>
    </View>
  );
}

interface Props {
  result: VehicleResult;
  formats: Formats;
  onKeep(line: number, keep: Keep): void;
}

/** The rows that differ from the log, that are left out or mended, and that are new beside ones that it has. */
export function ImportedRows({ result, formats, onKeep }: Props) {
  const { changed, leftOut, leftOutMoney, mended, fillUps, alreadyHeld } = result;
  const describe = (row: FillUp) =>
    dotted(
      formats.date(row.date),
      formats.reading(odometerOf(row)),
      formats.volume(exact(row.volume)),
      row.totalCost && formats.money(exact(row.totalCost)),
    );
  const money = leftOutMoney > 0 ? `, with ${formats.money(leftOutMoney)} of fuel` : '';
  return (
    <>
      <RowList
        testID="import-changed"
        title={`${formats.count(changed.length, 'fill-up')} not as in your log`}
        isWarning
        rows={changed}
      >
        {({ line, mine, theirs, keep }, i) => (
          <View key={i} style={layout.lines}>
            <Detail>{`Yours: ${describe(mine)}\nThe file’s: ${describe(theirs)}`}</Detail>
            <ChoiceChips
              label={`Fill-up of ${formats.date(mine.date)}`}
              choices={(Object.keys(KEEP_LABELS) as Keep[]).map((one) => ({
                label: KEEP_LABELS[one],
                isChosen: one === keep,
                onPress: () => onKeep(line, one),
              }))}
            />
          </View>
        )}
      </RowList>
      <RowList
        testID="import-left-out"
        title={`${formats.count(leftOut.length, 'row')} left out${money}`}
        isWarning
        rows={byLine(leftOut)}
      >
        {listed}
      </RowList>
      <RowList
        testID="import-mended"
        title={`${formats.count(mended.length, 'row')} imported with a change`}
        isWarning
        rows={byLine(mended)}
      >
        {listed}
      </RowList>
      <RowList testID="import-new" title="New to your log" rows={alreadyHeld + changed.length > 0 ? fillUps : []}>
        {(row) => <Detail key={row.id}>{describe(row)}</Detail>}
      </RowList>
    </>
  );
}
