import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { IconButton } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { Panel, panelStyles } from '@/components/base/Panel';
import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { useLogbook } from '@/contexts/LogbookContext';
import { useBodyWidth } from '@/hooks/useBodyWidth';
import type { Lifetime } from '@/services/domain/figures';
import { dateOf } from '@/services/domain/stops';
import { ECONOMY_PARTS } from '@/services/domain/units';
import { color, space } from '@/theme';
import { UNIT_LABELS } from '@/utils/labels';

import { seriesOf, type Series } from './chartGeometry';
import { TrendChart } from './TrendChart';

/** The chart, and under it the selected tank. Needs two closed tanks. */
export function TrendPanels({ lifetime }: { lifetime: Lifetime }) {
  const { history, formats } = useLogbook();
  const unit = useEconomyUnit();
  const window = useWindowDimensions();
  const bodyWidth = useBodyWidth();
  const series = useMemo(() => seriesOf(history.tanks), [history]);
  const last = series.tanks.length - 1;

  // A choice holds until the fill-ups change, and then the latest tank is selected again.
  const [choice, setChoice] = useState<{ of: Series; index: number }>();
  const selected = choice?.of === series ? choice.index : last;
  const select = (index: number) => setChoice({ of: series, index });
  const tank = series.tanks[selected]!;
  const economy = formats.economy(tank, unit);
  const date = formats.date(dateOf(tank));

  return (
    <ScrollView contentContainerStyle={layout.body}>
      <Panel style={styles.chart}>
        <Detail weight="medium">
          {UNIT_LABELS[unit]}, {ECONOMY_PARTS[unit].lowerIsBetter ? 'lower' : 'higher'} is better
        </Detail>
        <TrendChart
          series={series}
          lifetime={lifetime}
          unit={unit}
          width={bodyWidth - 2 * panelStyles.panel.padding}
          height={Math.max(Math.min(window.height - 440, 320), 140)}
          selected={selected}
          onSelect={select}
        />
        <View style={layout.row}>
          <View style={styles.averageKey} />
          <Detail style={layout.fill}>Lifetime average {formats.economy(lifetime, unit).value}</Detail>
        </View>
      </Panel>
      <Panel style={styles.selection}>
        <IconButton
          label="Previous tank"
          repeats
          icon="chevron-back"
          disabled={selected === 0}
          onPress={() => select(selected - 1)}
        />
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={`${date}, ${economy.spoken}`}
          testID="trend-selection"
          style={layout.fill}
        >
          <AppText size="xl" weight="bold" style={layout.centredText}>
            {economy.text}
          </AppText>
          <Detail style={layout.centredText}>{date}</Detail>
          <Detail tone="muted" style={layout.centredText}>
            {formats.run(tank)}
          </Detail>
        </View>
        <IconButton
          label="Next tank"
          repeats
          icon="chevron-forward"
          disabled={selected === last}
          onPress={() => select(selected + 1)}
        />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  averageKey: { width: 20, height: 2, backgroundColor: color.caution },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
