import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';
import { InUnit } from '@/components/economy/EconomyText';
import { TankFillUps } from '@/components/fill-ups/TankFillUps';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { unitPriceOf } from '@/domain/log/price';
import { exact } from '@/domain/numbers/decimal';
import { useSaidOnChange } from '@/hooks/shell/useSaidOnChange';
import { dotted } from '@/utils/text';

import type { Point } from './series';

/** The chosen point, which opens its fill-ups. */
export function Readout({ point: { tank, fillUp, isInDoubt } }: { point: Point }) {
  const navigation = useNavigation();
  const { formats } = useLogbook();
  const { openSheet } = useOverlay();
  const unit = useSpokenEconomyUnit();
  const date = formats.date(fillUp.date);
  const price = tank ? '' : formats.unitPrice(unitPriceOf(fillUp)!);

  const detail = dotted(date, isInDoubt && t`to check`);
  const label = `${detail}, ${tank ? formats.economy(tank, unit).spoken : price}`;
  useSaidOnChange(label);
  function open() {
    if (tank) openSheet(t`Tank of ${date}`, <TankFillUps tank={tank} />);
    else navigation.navigate('FillUp', { id: fillUp.id });
  }
  return (
    <Touchable
      testID="trend-selection"
      label={label}
      accessibilityHint={tank ? t`Shows its fill-ups` : t`Opens this fill-up`}
      aria-live="polite"
      onPress={open}
      style={styles.readout}
    >
      <AppText size="xl" weight="bold" tone={isInDoubt ? 'caution' : 'accent'} style={layout.centredText}>
        {tank ? <InUnit>{(shown) => formats.economy(tank, shown).text}</InUnit> : price}
      </AppText>
      <Detail size="xs" style={layout.centredText}>
        {dotted(detail, tank ? formats.fuelUse(tank) : formats.volume(exact(fillUp.volume)))}
      </Detail>
    </Touchable>
  );
}

const styles = StyleSheet.create({ readout: { justifyContent: 'center' } });
