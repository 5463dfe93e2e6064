import { EmptyState } from '@/components/base/EmptyState';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';

const FEWEST_TANKS = 2;

export function TrendTab() {
  const { history, formats } = useLogbook();
  if (history.tankCount < FEWEST_TANKS) {
    const needed = `You need ${formats.count(history.fullsNeededFor(FEWEST_TANKS), 'more full fill-up')}.`;
    return (
      <EmptyState
        icon="analytics-outline"
        title="Log at least three full fill-ups to see a trend"
        text={history.hasDroppedTank ? `${needed} A tank with a missed fill-up does not count.` : needed}
      />
    );
  }
  return (
    <>
      <UnitSwitch />
      <TrendPanels />
    </>
  );
}
