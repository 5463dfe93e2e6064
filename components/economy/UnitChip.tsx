import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { FIXED_TEXT_SCALE, radius, space } from '@/theme';
import { UNIT_WORDS } from '@/utils/unitLabels';

import { UnitLabel } from './EconomyText';
import { UnitChoices } from './UnitChoices';

/** On the Log: names the economy unit, and opens the sheet that changes it. */
export function UnitChip() {
  const unit = useSpokenEconomyUnit();
  const { openSheet } = useOverlay();
  const styles = useStyles();
  return (
    <Touchable
      label={t`Economy unit: ${{ unitWords: UNIT_WORDS[unit] }}`}
      onPress={() => openSheet(t`Economy unit`, <UnitChoices />)}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText size="sm" weight="semibold" tone="accent" maxScale={FIXED_TEXT_SCALE}>
          <UnitLabel />
        </AppText>
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color }) => ({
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
}));
