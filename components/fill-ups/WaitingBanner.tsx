import { View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { bringsEstimate } from '@/components/stats/stat';
import { useLogbook } from '@/contexts/LogbookContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { openTankOf } from '@/services/domain/openTank';
import type { Logbook } from '@/services/store/derive';
import { radius, space } from '@/theme';

function waitingText(logbook: Logbook): [title: string, detail: string] | null {
  const { history, figures, formats } = logbook;
  const { estimate, fillUpsToEstimate } = figures;
  if (estimate) {
    const tanks = history.baseline ? 'One more full tank gives' : 'Two full tanks give';
    return [`Estimated from ${formats.fuelUse(estimate)}`, `${tanks} an exact figure.`];
  }
  const estimateAhead = fillUpsToEstimate && `${bringsEstimate(fillUpsToEstimate, logbook)}.`;
  const open = openTankOf(history);
  if (open) {
    const soFar = [open.distance > 0 && formats.distance(open.distance), formats.volume(open.volume)];
    const detail = open.areAllPartial
      ? `${formats.count(open.fillUpCount, 'partial')} waiting. Economy shows at the next full tank.`
      : `${formats.count(open.fillUpCount, 'fill-up')} waiting. Economy shows at the next full tank with a reading.`;
    return [`${soFar.filter(Boolean).join(' and ')} so far`, [detail, estimateAhead].filter(Boolean).join(' ')];
  }
  if (fillUpsToEstimate) {
    const tanks = history.baseline ? 'If it is full, you get' : 'Two full tanks give';
    return [bringsEstimate(fillUpsToEstimate, logbook), `${tanks} an exact figure.`];
  }
  if (history.baseline || history.stops.length === 0) return null;
  return history.readings.length === 0
    ? ['Economy needs the odometer', 'It is measured between two full tanks that have a reading.']
    : ['Economy starts again at the next full tank', 'The tank with the missed fill-up is left out.'];
}

/** Heads the Log while fill-ups wait for a full tank or an estimate. */
export function WaitingBanner() {
  const styles = useStyles();
  const text = waitingText(useLogbook());
  if (!text) return null;
  return (
    <View testID="waiting" style={styles.banner}>
      <AppText size="sm" weight="semibold" tone="accent">
        {text[0]}
      </AppText>
      <Detail>{text[1]}</Detail>
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: tint.accent,
  },
}));
