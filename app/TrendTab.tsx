import { EmptyState } from '@/components/base/EmptyState';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';
import { fullsNeededFor, hasDroppedTank } from '@/services/domain/history';

const FEWEST_TANKS = 2;

export function TrendTab() {
  const { history, formats } = useLogbook();
  if (history.tanks.length < FEWEST_TANKS) {
    const texts = [
      `You need ${formats.count(fullsNeededFor(history, FEWEST_TANKS), 'more full fill-up')}.`,
      hasDroppedTank(history) && 'A tank with a missed fill-up does not count.',
      history.noReadings.length > 0 && 'Only a fill-up with an odometer reading can end a tank.',
    ];
    return (
      <EmptyState
        icon="analytics-outline"
        title="Log at least three full fill-ups to see a trend"
        text={texts.filter(Boolean).join(' ')}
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
