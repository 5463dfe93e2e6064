import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { useUnitChoice } from '@/hooks/useUnitChoice';
import { ECONOMY_UNITS, type EconomyUnit } from '@/services/domain/units';
import { color, FIXED_TEXT_SCALE, MAX_WIDTH, radius, space, textScale, tint, typeSize } from '@/theme';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/labels';

function UnitChoices() {
  const { figures, formats } = useLogbook();
  const { closeSheet } = useOverlay();
  const [current, choose] = useUnitChoice();
  const columns = textScale() > 1.1 ? 2 : 4;
  const width =
    Math.floor((Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * space.lg + space.sm) / columns) - space.sm;

  function pick(unit: EconomyUnit) {
    closeSheet();
    if (unit !== current) choose(unit);
  }
  return (
    <>
      <Detail>
        {figures.lifetime ? 'Your lifetime average in each unit' : 'Your average appears after two full fill-ups'}
      </Detail>
      <View role="radiogroup" aria-label="Economy unit" style={styles.tiles}>
        {ECONOMY_UNITS.map((unit) => {
          const average = figures.lifetime && formats.economy(figures.lifetime, unit);
          const tone = unit === current ? 'onAccent' : 'text';
          return (
            <Touchable
              key={unit}
              role="radio"
              label={`${UNIT_LABELS[unit]}, ${average?.spoken ?? UNIT_WORDS[unit]}`}
              aria-checked={unit === current}
              onPress={() => pick(unit)}
              style={[styles.tile, { width }, unit === current && styles.chosen]}
            >
              <FittedText size={typeSize.xl} width={width - space.xs} tone={tone}>
                {average?.value ?? '–'}
              </FittedText>
              <AppText size="xs" weight="medium" tone={tone}>
                {UNIT_LABELS[unit]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

/** On the Log: names the economy unit, and opens the sheet that changes it. */
export function UnitChip() {
  const unit = useEconomyUnit();
  const { openSheet } = useOverlay();
  return (
    <Touchable
      label={`Economy unit: ${UNIT_WORDS[unit]}`}
      onPress={() => openSheet('Economy unit', <UnitChoices />)}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText size="sm" weight="semibold" tone="accent" maxScale={FIXED_TEXT_SCALE}>
          {UNIT_LABELS[unit]}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    backgroundColor: tint.detail,
  },
  chosen: { backgroundColor: color.accent },
});
