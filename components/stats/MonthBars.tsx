import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Path } from 'react-native-svg';

import { LiveText } from '@/components/base/LiveText';
import { PANEL_PADDING } from '@/components/base/Panel';
import { valueTicks } from '@/components/charts/axes';
import { ChartFrame, useFrame, Layer, ValueLabels } from '@/components/charts/ChartFrame';
import { gridPath, xAt, yAt } from '@/components/charts/frame';
import { barPath } from '@/components/charts/paths';
import { useLogbook } from '@/contexts/LogbookContext';
import { useTheme } from '@/contexts/ThemeContext';
import { monthNamesOf } from '@/domain/figures/periods';
import { spendOn } from '@/domain/log/fuel';
import { ONE } from '@/domain/numbers/decimal';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { sentences } from '@/utils/text';
import { labelled } from '@/wording/labels';

const HEIGHT = 130;
const MONTHS = 12;
/** Of the room that each month has. */
const BAR_SHARE = 0.66;

/** A year's spend by month. Pressing a bar gives its figure, which starts as the last month's. */
export function MonthBars({ year }: { year: string }) {
  const { color } = useTheme();
  const { months, locale, formats } = useLogbook();
  const width = useBodyWidth() - 2 * PANEL_PADDING;
  const [choice, setChoice] = useState<{ of: string; index: number }>();
  const names = monthNamesOf(year);
  const chosen = choice?.of === year ? choice.index : names.map((name) => months.has(name)).lastIndexOf(true);

  const spends = names.map((name) => spendOn(months.get(name) ?? []));
  const heights = spends.map((spend) => Number(spend ?? 0) / ONE);
  const top = Math.max(...heights, 1);
  const ticks = valueTicks(0, top, 0, locale);
  const frame = useFrame(width, HEIGHT, ticks[ticks.length - 1]!.label);
  const bar = (i: number) => {
    const [left, right] = [-1, 1].map((side) => xAt(frame, (i + 0.5 + (side * BAR_SHARE) / 2) / MONTHS));
    return barPath(left!, right!, frame.bottom, yAt(frame, heights[i]! / top));
  };
  function figureOf(i: number): string {
    const spend = spends[i];
    return spend ? formats.money(spend) : months.has(names[i]!) ? t`no price` : t`no fill-ups`;
  }

  return (
    <>
      <LiveText testID="month-spend" size="sm" weight="semibold" tone="accent">
        {labelled(locale.month(names[chosen]!, 'long'), figureOf(chosen))}
      </LiveText>
      <ChartFrame
        testID="months"
        frame={frame}
        label={sentences(
          t`Spend by month.`,
          names.map((name, i) => `${locale.month(name, 'short')}: ${figureOf(i)}`).join(', '),
        )}
        timeTicks={names.map((name, i) => ({
          share: (i + 0.5) / MONTHS,
          label: locale.month(name, 'narrow').replace(/(\d)\D+$/, '$1'),
        }))}
        onPoint={(share) =>
          setChoice({ of: year, index: Math.max(0, Math.min(Math.floor(share * MONTHS), MONTHS - 1)) })
        }
      >
        <Layer frame={frame}>
          <Path d={gridPath(frame, ticks)} stroke={color.hairline} strokeDasharray="4 4" />
          <Path d={names.map((_, i) => bar(i)).join('')} fill={color.faint} />
          <Path d={bar(chosen)} fill={color.accent} />
        </Layer>
        <ValueLabels frame={frame} ticks={ticks} />
      </ChartFrame>
    </>
  );
}
