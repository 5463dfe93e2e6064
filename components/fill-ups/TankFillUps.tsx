import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { stopsFrom } from '@/domain/log/history';
import { fillUpsAt, fillUpsOf, odometerOf, type Tank } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import { space } from '@/theme';

const ROWS_AT_A_TIME = 20;

/** The fill-up that the tank starts from is listed too: a typo in its odometer changes the distance. */
export function TankFillUps({ tank }: { tank: Tank }) {
  const navigation = useNavigation();
  const { divided } = usePanelStyles();
  const { history, formats } = useLogbook();
  const { closeSheet } = useOverlay();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const rows = fillUpsOf(stopsFrom(history, tank.start, tank.end)).reverse();
  function open(id: string) {
    closeSheet();
    navigation.navigate('FillUp', { id });
  }

  return (
    <View>
      {rows.slice(0, limit).map((fillUp) => {
        const title = `${formats.date(fillUp.date)} · ${formats.reading(odometerOf(fillUp))}`;
        const volume = formats.volume(exact(fillUp.volume));
        const detail = fillUpsAt(tank.start).includes(fillUp)
          ? t`Starts this tank. Its ${volume} isn’t counted in it.`
          : fillUp.isPartial
            ? t`${volume}, partial`
            : t`${volume}, full`;
        return (
          <Touchable
            key={fillUp.id}
            testID="tank-fill-up"
            label={`${title}, ${detail}`}
            accessibilityHint={t`Opens this fill-up`}
            onPress={() => open(fillUp.id)}
            style={[layout.row, divided, styles.fillUp]}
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
      {rows.length > limit && <Button label={t`Show more`} onPress={() => setLimit(limit + ROWS_AT_A_TIME)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fillUp: { paddingVertical: space.sm } });
