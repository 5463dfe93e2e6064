import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import { Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';

const AT_FIRST = 5;
const AT_A_TIME = 100;

interface Props<Row> {
  testID: string;
  title: string;
  isWarning?: boolean;
  rows: readonly Row[];
  /** Between the title and the rows. */
  above?: ReactNode;
  children(row: Row, index: number): ReactNode;
}

/** The first few of some rows that an import has something to say about. */
export function RowList<Row>({ testID, title, isWarning, rows, above, children }: Props<Row>) {
  const [limit, setLimit] = useState(AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Panel testID={testID}>
      <Heading tone={isWarning ? 'caution' : 'text'}>{title}</Heading>
      {above}
      {rows.slice(0, limit).map(children)}
      {rows.length > limit && <Button label={t`Show more`} onPress={() => setLimit(limit + AT_A_TIME)} />}
    </Panel>
  );
}
