import { UnitSwitch } from '@/components/economy/UnitSwitch';
import { StatGrid } from '@/components/stats/StatGrid';

export function StatsTab() {
  return (
    <>
      <UnitSwitch />
      <StatGrid />
    </>
  );
}
