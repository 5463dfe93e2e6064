import { Prompt } from '@/components/base/Prompt';
import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { TrendPanels } from '@/components/trend/TrendPanels';
import { useLogbook } from '@/contexts/LogbookContext';

export function TrendTab() {
  const { lifetime } = useLogbook().figures;
  return (
    <>
      <UnitSwitch />
      {lifetime && lifetime.tankCount >= 2 ? (
        <TrendPanels lifetime={lifetime} />
      ) : (
        <Prompt
          icon="analytics-outline"
          title="Log at least three full fill-ups to see a trend"
          text={`It takes two closed tanks, and you have ${lifetime ? 'one' : 'none'}. A tank with a missed fill-up does not count.`}
        />
      )}
    </>
  );
}
