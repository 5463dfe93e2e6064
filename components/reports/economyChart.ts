import { timeTicks, valueTicks } from '@/components/charts/axes';
import { gridPath, xAt, yAt, type Frame } from '@/components/charts/frame';
import { plotOf, scaleOf } from '@/components/trend/plot';
import { pointsOf } from '@/components/trend/series';
import type { EconomyUnit } from '@/domain/numbers/units';
import type { Chart } from '@/services/printing/report';
import type { Logbook } from '@/services/store/derive';

const FRAME: Frame = { width: 680, height: 198, left: 40, right: 650, top: 12, bottom: 168 };
const MOST_DATES = 12;

/** Trend's chart, for the tanks of one period. Null with fewer than two. */
export function economyChart(logbook: Logbook, period: string, unit: EconomyUnit): Chart | null {
  const points = pointsOf(logbook, 'economy', null).filter(({ fillUp }) => fillUp.date.startsWith(period));
  if (points.length < 2) return null;
  const { isInverse, factor } = scaleOf(logbook.vehicle, unit);
  const { low, high, line, dots, doubts, arrows } = plotOf(points, FRAME, isInverse);
  const values = valueTicks(low * factor, high * factor, 1, logbook.locale);
  const dates = timeTicks(points[0]!.time, points[points.length - 1]!.time, MOST_DATES, logbook.locale);
  return {
    ...FRAME,
    paths: { grid: gridPath(FRAME, values), doubts, line, dots, arrows },
    labels: [
      ...values.map(({ share, label }) => ({
        x: FRAME.left - 6,
        y: yAt(FRAME, share) + 4,
        text: label,
        anchor: 'end' as const,
      })),
      ...dates.map(({ share, label }) => ({
        x: xAt(FRAME, share),
        y: FRAME.height - 4,
        text: label,
        anchor: 'middle' as const,
      })),
    ],
  };
}
