import { msg, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { layout } from '@/components/base/layout';
import type { FillUp } from '@/domain/log/records';
import { odometerOf } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import type { Keep } from '@/services/transfer/import/answers';
import type { ListedRow } from '@/services/transfer/import/findings';
import type { VehicleResult } from '@/services/transfer/import/meeting/meetLog';
import type { Formats } from '@/utils/formats';
import { dotted, sentences } from '@/utils/text';
import { translated } from '@/utils/translated';
import { changedTitle, leftOutTitle, mendedTitle } from '@/wording/import/counts';
import { findingText } from '@/wording/import/findings';

import { RowList } from './RowList';

const KEEP_LABELS: Record<Keep, string> = translated({
  mine: msg`Keep mine`,
  file: msg`Use the file’s`,
  both: msg`Keep both`,
});

const byLine = (rows: readonly ListedRow[]) => [...rows].sort((a, b) => a.line - b.line);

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
