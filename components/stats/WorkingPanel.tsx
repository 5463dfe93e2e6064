import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useEconomyUnit } from '@/contexts/EconomyUnitContext';
import { useLogbook } from '@/contexts/LogbookContext';
import { exact } from '@/services/domain/decimal';
import type { Tank } from '@/services/domain/stops';
import { stopsOfTank } from '@/services/domain/tanks';
import { color, radius, space, tint } from '@/theme';

import type { Stat } from './statCards';

const ROWS_AT_A_TIME = 20;

/** The fill-up that the tank starts from is listed too: a typo in its odometer changes the distance. */
const TankFillUps = memo(function TankFillUps({ tank }: { tank: Tank }) {
  const navigation = useNavigation();
  const { history, formats } = useLogbook();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const rows = stopsOfTank(history, tank)
    .flatMap((stop) => stop.fillUps.map((fillUp) => ({ fillUp, stop })))
    .reverse();

  return (
    <View>
      {rows.slice(0, limit).map(({ fillUp, stop }) => {
        const title = `${formats.date(fillUp.date)} · ${formats.distance(stop.odometer)}`;
        const volume = formats.volume(exact(fillUp.volume));
        const detail =
          stop === tank.start
            ? `Start of the tank. Its ${volume} is not part of it.`
            : `${volume}, ${fillUp.isPartial ? 'partial' : 'full'}`;
        return (
          <Touchable
            key={fillUp.id}
            testID="tank-fill-up"
            label={`${title}, ${detail}`}
            accessibilityHint="Opens this fill-up"
            onPress={() => navigation.navigate('FillUp', { id: fillUp.id })}
            style={[layout.row, styles.fillUp]}
          >
            <View style={layout.fill}>
              <AppText size="sm" weight="semibold">
                {title}
              </AppText>
              <Detail>{detail}</Detail>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        );
      })}
      {rows.length > limit && <Button label="Show more" onPress={() => setLimit(limit + ROWS_AT_A_TIME)} />}
    </View>
  );
});

export function WorkingPanel({ stat }: { stat: Stat }) {
  const { summary, sum, notes, tank } = stat.working(useEconomyUnit());
  return (
    <Panel testID="working">
      <AppText weight="semibold">{summary}</AppText>
      <AppText size="sm" weight="medium" style={styles.sum}>
        {sum}
      </AppText>
      {notes.map((note) => (
        <Detail key={note}>{note}</Detail>
      ))}
      {tank && <TankFillUps tank={tank} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  sum: { padding: space.md, borderRadius: radius.input, backgroundColor: tint.accent },
  fillUp: { paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: color.hairline },
});
