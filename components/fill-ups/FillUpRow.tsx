import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Chip } from '@/components/base/Chip';
import { Icon, IconCircle, type IconName } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { hasRoomForIcon } from '@/components/base/MenuRow';
import { Touchable } from '@/components/base/Touchable';
import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { exact } from '@/services/domain/decimal';
import { newestOf, type Role, type Tank } from '@/services/domain/stops';
import type { EconomyUnit } from '@/services/domain/units';
import { color, radius, shadow, space, textScale, type Tone } from '@/theme';
import type { Formats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/labels';

import { ROLE_TEXT, type LogRow } from './logRows';

const PICTURES: Record<Role, [IconName, Tone]> = {
  closesTank: ['water', 'accent'],
  baseline: ['flag', 'good'],
  baselineAfterMissed: ['flag', 'good'],
  beforeBaseline: ['remove', 'detail'],
  inDroppedTank: ['remove', 'detail'],
  inClosedTank: ['arrow-up', 'accent'],
  inOpenTank: ['hourglass-outline', 'caution'],
};

function TankEconomy({ tank, formats }: { tank: Tank; formats: Formats }) {
  const unit = useEconomyUnit();
  return (
    // As wide in every unit, so that a switch rewraps no row and the list keeps its place.
    <AppText weight="bold" tone="accent" style={[styles.economy, { minWidth: 100 * Math.min(textScale(), 2.4) }]}>
      {formats.economy(tank, unit).value}
      <AppText size="xs" weight="semibold" tone="accent">{` ${UNIT_LABELS[unit]}`}</AppText>
    </AppText>
  );
}

/** Everything about a row that a unit switch leaves as it is. */
function buildRow({ fillUp, stop }: LogRow, formats: Formats) {
  const isNewest = newestOf(stop) === fillUp;
  const tank = isNewest && stop.role === 'closesTank' ? stop.tank : null;
  const reason = isNewest && stop.role !== 'closesTank' ? ROLE_TEXT[stop.role] : 'Same stop as the row above';
  const status = tank ? formats.run(tank) : reason;
  const [icon, tone] = isNewest ? PICTURES[stop.role] : PICTURES.inClosedTank;
  const date = formats.date(fillUp.date);
  const cost = formats.money(exact(fillUp.totalCost));
  const amounts = [formats.distance(stop.odometer), formats.volume(exact(fillUp.volume))];
  const marks = [fillUp.isPartial && 'Partial', fillUp.missedBefore && 'Missed a fill-up'].filter(
    (mark) => mark !== false,
  );

  const content = (
    <>
      {hasRoomForIcon() && (
        <IconCircle tone={tone}>
          <Icon name={icon} size={20} tone={tone} />
        </IconCircle>
      )}
      <View style={[layout.fill, layout.lines]}>
        <View style={layout.ends}>
          <AppText weight="semibold">{date}</AppText>
          <AppText weight="semibold" style={layout.shrink}>
            {cost}
          </AppText>
        </View>
        <View style={layout.ends}>
          <Detail style={layout.shrink}>{amounts.join(' · ')}</Detail>
          {marks.map((mark) => (
            <Chip key={mark} text={mark} tone="caution" />
          ))}
        </View>
        <View style={layout.ends}>
          <Detail tone="muted" style={layout.shrink}>
            {status}
          </Detail>
          {tank && <TankEconomy tank={tank} formats={formats} />}
        </View>
        {fillUp.note ? <Detail style={styles.note}>{fillUp.note}</Detail> : null}
      </View>
    </>
  );
  return { tank, content, spoken: [date, ...amounts, cost, ...marks, fillUp.note, status].filter(Boolean).join(', ') };
}

interface Props {
  row: LogRow;
  formats: Formats;
  onOpen(id: string): void;
}

const SpokenRow = memo(function SpokenRow({ row, formats, onOpen, unit }: Props & { unit: EconomyUnit }) {
  const { tank, content, spoken } = useMemo(() => buildRow(row, formats), [row, formats]);
  return (
    <Touchable
      testID="fill-up-row"
      label={tank ? `${spoken}, ${formats.economy(tank, unit).spoken}` : spoken}
      onPress={() => onOpen(row.fillUp.id)}
      style={[layout.row, styles.row, row.opensCard ? styles.first : styles.joined, row.closesCard && styles.last]}
    >
      {content}
    </Touchable>
  );
});

/** A switch renders only the visible figure at once. The row's name for screen readers follows after that frame. */
export const FillUpRow = memo(function FillUpRow(props: Props) {
  return <SpokenRow {...props} unit={useDeferredValue(useEconomyUnit())} />;
});

const styles = StyleSheet.create({
  row: { padding: space.md, backgroundColor: color.card, ...shadow.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  joined: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: color.hairline },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: space.sm },
  economy: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  note: { fontStyle: 'italic' },
});
