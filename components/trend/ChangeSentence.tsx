import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { VERDICT_LOOKS } from '@/components/stats/verdictLooks';
import { useLogbook } from '@/contexts/LogbookContext';
import { recentChange } from '@/services/domain/trend';

import { tanksByDate } from './series';

const AGAINST = { yearBefore: 'in the same season a year before', fiveBefore: 'the five before them' };

/** Answers "is it getting worse?", given enough history. Tanks in doubt have no say. */
export function ChangeSentence() {
  const logbook = useLogbook();
  const { doubts, formats } = logbook;
  const change = recentChange(tanksByDate(logbook).filter((tank) => !doubts.tanks.has(tank)));
  if (!change) return null;
  const { verdict, percent, against } = change;
  const fuel = `fuel per ${formats.distanceUnit}`;
  const amount =
    verdict === 'similar'
      ? `about as much ${fuel} as`
      : `${formats.percent(percent)} ${verdict === 'better' ? 'less' : 'more'} ${fuel} than`;
  return (
    <Panel testID="trend-change" style={layout.row}>
      <Icon {...VERDICT_LOOKS[verdict]} />
      <AppText size="sm" weight="medium" style={layout.fill}>
        Your last five tanks used {amount} {AGAINST[against]}.
      </AppText>
    </Panel>
  );
}
