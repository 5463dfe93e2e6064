import { t } from '@lingui/core/macro';

import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';

import { costPerDistanceStat, spendStat, yearlyStat } from './costStats';
import { distanceStat, estimateStat, tankStats } from './economyStats';
import { STAT_TITLES, type StatId } from './stat';

/** Each card's figure and its working, both written from the same result. */
export function describeStats(logbook: Logbook) {
  return {
    ...tankStats(logbook),
    estimate: estimateStat(logbook),
    distance: distanceStat(logbook),
    spend: spendStat(logbook),
    'cost-per-distance': costPerDistanceStat(logbook),
    yearly: yearlyStat(logbook),
  };
}

export function titleOf(id: StatId, { distanceUnit }: Formats): string {
  return id === 'cost-per-distance' ? t`Cost per ${{ unit: distanceUnit }}` : STAT_TITLES[id];
}
