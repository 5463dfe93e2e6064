import { Fragment, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { widthOfFigure } from '@/components/base/FittedText';
import { layout } from '@/components/base/layout';
import { useLogbook } from '@/contexts/LogbookContext';
import { useBodyWidth } from '@/hooks/useBodyWidth';
import { space, textScale, typeSize } from '@/theme';

import { STAT_PADDING, StatCard } from './StatCard';
import { describeStats, type StatId } from './statCards';
import { WorkingPanel } from './WorkingPanel';

const ROWS: StatId[][] = [
  ['latest'],
  ['average', 'distance'],
  ['best', 'worst'],
  ['spend', 'cost-per-distance'],
  ['yearly'],
];

export function StatGrid() {
  const stats = describeStats(useLogbook());
  const [openId, setOpenId] = useState<StatId | null>(null);
  const open = openId && stats[openId];

  const fullWidth = useBodyWidth();
  const innerWidth = (cards: number) => (fullWidth - (cards - 1) * space.md) / cards - 2 * STAT_PADDING;
  // Two cards share a row unless a figure, or enlarged text, needs the whole width.
  const fitsHalf = (id: StatId) => {
    const stat = stats[id];
    const value = 'figure' in stat && typeof stat.figure !== 'function' ? stat.figure.value : '';
    const longest = value.length > 8 ? value : 'Lifetime';
    return widthOfFigure(longest, typeSize.lg * textScale()) <= innerWidth(2);
  };
  const rows = ROWS.flatMap((row) => (row.every(fitsHalf) ? [row] : row.map((id) => [id])));

  // A working that opens below the edge of the screen is brought into view, along with its card.
  const scroll = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0, isOpening: false });
  function toggle(id: StatId) {
    viewport.current.isOpening = true;
    setOpenId(id === openId ? null : id);
  }
  function reveal({ y, height }: { y: number; height: number }) {
    const view = viewport.current;
    const top = Math.min(y + height + space.lg - view.height, y - view.height / 3);
    if (view.isOpening && top > view.top) scroll.current?.scrollTo({ y: top });
    view.isOpening = false;
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      contentContainerStyle={layout.body}
    >
      {rows.map((row) => (
        <Fragment key={row[0]}>
          <View style={styles.row}>
            {row.map((id) => (
              <StatCard
                key={id}
                id={id}
                stat={stats[id]}
                width={innerWidth(row.length)}
                isOpen={id === openId}
                onPress={() => toggle(id)}
              />
            ))}
          </View>
          {open && 'working' in open && row.includes(openId) && (
            <View key={openId} onLayout={({ nativeEvent }) => reveal(nativeEvent.layout)}>
              <WorkingPanel stat={open} />
            </View>
          )}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md } });
