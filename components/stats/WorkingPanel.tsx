import { View, type ViewProps } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { TankFillUps } from '@/components/fill-ups/TankFillUps';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';
import type { Stat } from '@/wording/stats/stat';
import { economySum } from '@/wording/stats/sums';

/** To key into a calculator. */
export function Sum({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText size="sm" weight="medium" style={styles.sum}>
      {text}
    </AppText>
  );
}

/** How a figure is worked out. */
export function WorkingPanel({ stat, style, ...view }: ViewProps & { stat: Stat }) {
  const styles = useStyles();
  const { vehicle, formats } = useLogbook();
  const unit = useEconomyUnit();
  const sum = 'fuelUse' in stat ? economySum(stat.fuelUse, vehicle, unit, formats) : stat.sum;
  return (
    <View testID="working" style={[styles.working, style]} {...view}>
      <AppText weight="semibold">{stat.summary}</AppText>
      {sum && <Sum text={sum} />}
      {stat.notes.map((note) => (
        <Detail key={note}>{note}</Detail>
      ))}
      {'tank' in stat && stat.tank && <TankFillUps tank={stat.tank} />}
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  working: { gap: space.md },
  sum: { padding: space.md, borderRadius: radius.input, backgroundColor: tint.accent },
}));
