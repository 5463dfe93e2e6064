import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import type { ListedRow } from '@/services/transfer/import/findings';
import type { RowReport } from '@/services/transfer/import/meeting/meetLog';
import type { Formats } from '@/utils/formats';
import { sentences } from '@/utils/text';
import { leftOutTitle, mendedTitle } from '@/wording/import/counts';
import { findingText } from '@/wording/import/findings';

import { RowList } from './RowList';

const byLine = (rows: readonly ListedRow[]) => [...rows].sort((a, b) => a.line - b.line);

/** The rows that are left out or mended. */
export function ImportedRows({
  report: { leftOut, leftOutMoney, mended },
  formats,
}: {
  report: RowReport;
  formats: Formats;
}) {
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
    </>
  );
}
