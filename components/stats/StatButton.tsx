import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { doubtLabel } from '@/wording/doubts';
import type { Stat, StatId } from '@/wording/stats/stat';
import { titleOf } from '@/wording/stats/statCards';

export interface StatProps<Shown = Stat> {
  id: StatId;
  stat: Shown;
  isOpen: boolean;
  onToggle(id: StatId): void;
}

/** Makes a card or a row open its working. */
export function StatButton({
  id,
  stat,
  isOpen,
  onToggle,
  style,
  children,
}: PropsWithChildren<StatProps & { style: StyleProp<ViewStyle> }>) {
  const { formats } = useLogbook();
  const unit = useSpokenEconomyUnit();
  const figure =
    'fuelUse' in stat ? formats.economy(stat.fuelUse, unit).spoken : [stat.value, stat.unit].join(' ').trim();
  const comparison = 'fuelUse' in stat && stat.comparison?.text;
  return (
    <Touchable
      label={[titleOf(id, formats), figure, stat.caption, comparison, stat.doubt && doubtLabel(stat.doubt)]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t`Shows how this is calculated`}
      aria-expanded={isOpen}
      onPress={() => onToggle(id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
