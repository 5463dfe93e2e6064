import { msg, plural, t } from '@lingui/core/macro';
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
import { dotted, sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

import { findingText } from './findingText';
import { RowList } from './RowList';

const KEEP_LABELS: Record<Keep, string> = translated({
  mine: msg`Keep mine`,
  file: msg`Use the file’s`,
  both: msg`Keep both`,
});

const byLine = (rows: readonly ListedRow[]) => [...rows].sort((a, b) => a.line - b.line);

function changedTitle(count: number, n: string): string {
  return plural(count, { one: `${n} fill-up not as in your log`, other: `${n} fill-ups not as in your log` });
}

function leftOutTitle(count: number, n: string, amount: string | null): string {
  return amount
    ? plural(count, {
        one: `${n} row left out, with ${amount} of fuel`,
        other: `${n} rows left out, with ${amount} of fuel`,
      })
    : plural(count, { one: `${n} row left out`, other: `${n} rows left out` });
}

function mendedTitle(count: number, n: string): string {
  return plural(count, { one: `${n} row imported with a change`, other: `${n} rows imported with a change` });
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
  const listed = ({ line, values, findings }: ListedRow, index: number) => (
    <View key={index}>
      <Detail weight="semibold">{values}</Detail>
      <Detail>{t`Line ${line}: ${{ sentences: sentences(...findings.map((one) => findingText(one, formats))) }}`}</Detail>
    </View>
  );
  const money = leftOutMoney > 0 ? formats.money(leftOutMoney) : null;
  return (
    <>
      <RowList
        testID="import-changed"
        title={changedTitle(changed.length, formats.integer(changed.length))}
        isWarning
        rows={changed}
      >
        {({ line, mine, theirs, keep }, i) => (
          <View key={i} style={layout.lines}>
            <Detail>
              {[t`Yours: ${{ fillUp: describe(mine) }}`, t`The file’s: ${{ fillUp: describe(theirs) }}`].join('\n')}
            </Detail>
            <ChoiceChips
              label={t`Fill-up of ${{ date: formats.date(mine.date) }}`}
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
        title={leftOutTitle(leftOut.length, formats.integer(leftOut.length), money)}
        isWarning
        rows={byLine(leftOut)}
      >
        {listed}
      </RowList>
      <RowList
        testID="import-mended"
        title={mendedTitle(mended.length, formats.integer(mended.length))}
        isWarning
        rows={byLine(mended)}
      >
        {listed}
      </RowList>
      <RowList testID="import-new" title={t`New to your log`} rows={alreadyHeld + changed.length > 0 ? fillUps : []}>
        {(row) => <Detail key={row.id}>{describe(row)}</Detail>}
      </RowList>
    </>
  );
}
