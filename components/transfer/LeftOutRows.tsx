import { useState } from 'react';

import { Detail, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { useLocale } from '@/contexts/LocaleContext';
import type { LeftOut } from '@/services/transfer/import/planVehicle';

const AT_FIRST = 10;
const AT_A_TIME = 100;

export function LeftOutRows({ rows }: { rows: readonly LeftOut[] }) {
  const locale = useLocale();
  const [limit, setLimit] = useState(AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Panel testID="import-left-out">
      <Heading tone="caution">{locale.count(rows.length, 'row')} left out</Heading>
      {rows.slice(0, limit).map(({ line, reason }, i) => (
        <Detail key={i}>{`Line ${line}: ${reason}`}</Detail>
      ))}
      {rows.length > limit && <Button label="Show more" onPress={() => setLimit(limit + AT_A_TIME)} />}
    </Panel>
  );
}
