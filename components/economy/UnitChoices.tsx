import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { useTextScale } from '@/contexts/TextScaleContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { ECONOMY_UNITS, type EconomyUnit } from '@/domain/numbers/units';
import { useWrites } from '@/hooks/log/useWrites';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { radius, space, typeSize } from '@/theme';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/unitLabels';

interface TileProps {
  unit: EconomyUnit;
  isChosen: boolean;
  width: number;
  onPick(unit: EconomyUnit): void;
}

function Tile({ unit, isChosen, width, onPick }: TileProps) {
  const styles = useStyles();
  const { figures, formats } = useLogbook();
  const average = figures.lifetime && formats.economy(figures.lifetime, unit);
  const tone = isChosen ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      label={`${UNIT_LABELS[unit]}, ${average?.spoken ?? UNIT_WORDS[unit]}`}
      aria-checked={isChosen}
      onPress={() => onPick(unit)}
      style={[styles.tile, { width }, isChosen && styles.chosen]}
    >
      <FittedText size={typeSize.xl} width={width - space.xs} tone={tone}>
        {average?.value ?? '–'}
      </FittedText>
      <AppText size="xs" weight="medium" tone={tone}>
        {UNIT_LABELS[unit]}
      </AppText>
    </Touchable>
  );
}

/** The unit sheet: the lifetime average in all four units, side by side. */
export function UnitChoices() {
  const styles = useStyles();
  const { lifetime } = useLogbook().figures;
  const { closeSheetSoon } = useOverlay();
  const current = useEconomyUnit();
  const { switchEconomyUnit } = useWrites();
  const columns = useTextScale() > 1.1 ? 2 : 4;
  const fullWidth = useBodyWidth();
  const width = Math.floor((fullWidth + space.sm) / columns) - space.sm;

  function pick(unit: EconomyUnit) {
    switchEconomyUnit(unit);
    closeSheetSoon();
  }
  return (
    <>
      <Detail>
        {lifetime ? t`Your lifetime average in each unit` : t`Your average appears after two full fill-ups`}
      </Detail>
      <View role="radiogroup" aria-label={t`Economy unit`} style={styles.tiles}>
        {ECONOMY_UNITS.map((unit) => (
          <Tile key={unit} unit={unit} isChosen={unit === current} width={width} onPick={pick} />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ color, tint }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    backgroundColor: tint.detail,
  },
  chosen: { backgroundColor: color.accent },
}));
