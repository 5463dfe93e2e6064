import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { Chip } from '@/components/base/Chip';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { FigureRow, LeadEconomy } from '@/components/economy/FigureRow';
import { useLogbook } from '@/contexts/LogbookContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { themedStyles } from '@/contexts/ThemeContext';
import { sumWithoutDoubts } from '@/domain/doubts/openDoubts';
import { stopOf, tankClosedBy, type History } from '@/domain/log/history';
import { fuelFinder, nameKey } from '@/domain/log/names';
import { totalOf, unitPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { stepTo } from '@/domain/log/steps';
import type { Tank } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import { namesOf } from '@/services/store/derive';
import { radius, space } from '@/theme';
import { clip, dotted, shortName } from '@/utils/text';
import { doubtLabel } from '@/wording/doubts';
import { reasonOf } from '@/wording/log/rowReason';

/** In characters. */
const NOTE_START = 32;

interface ButtonProps {
  id: string;
  tank: Tank | null;
  spoken: string;
  style: StyleProp<ViewStyle>;
}

function RowButton({ id, tank, spoken, style, children }: PropsWithChildren<ButtonProps>) {
  const navigation = useNavigation();
  const { formats } = useLogbook();
  const unit = useSpokenEconomyUnit();
  const label = tank ? `${spoken}, ${formats.economy(tank, unit).spoken}` : spoken;
  return (
    <Touchable testID="fill-up-row" label={label} onPress={() => navigation.navigate('FillUp', { id })} style={style}>
      {children}
    </Touchable>
  );
}

interface Props {
  fillUp: FillUp;
  /** The one that the fill-up is from. The list can draw a row once more after the log has changed. */
  history: History;
  /** A month's fill-ups share a card. These mark its first and last row. */
  opensCard: boolean;
  closesCard: boolean;
  isHighlighted: boolean;
}

export function FillUpRow({ fillUp, history, opensCard, closesCard, isHighlighted }: Props) {
  const styles = useStyles();
  const { formats, figures, doubts } = useLogbook();
  const stop = stopOf(history, fillUp)!;
  const tank = tankClosedBy(history, fillUp);
  const [doubt] = doubts.byFillUp.get(fillUp.id) ?? [];
  const total = totalOf(fillUp);
  const volume = exact(fillUp.volume);

  const date = formats.date(fillUp.date);
  const cost = total === null ? t`No price` : formats.money(total);
  const reading = formats.reading(stop.odometer);
  const step = fillUp === stop.newest ? stepTo(history, stop) : null;
  const amounts = dotted(
    step ? `${reading} (+${formats.distanceValue(step.distance)})` : reading,
    formats.volume(volume),
  );
  const unitPrice = total === null ? null : `${formats.priceValue(unitPriceOf(fillUp)!)}/${formats.volumeUnit}`;
  // A tank of one fill-up would only repeat the row's volume.
  const remark = tank
    ? tank.volume !== volume && t`This tank: ${{ distanceOnVolume: formats.fuelUse(tank) }}`
    : reasonOf(fillUp, history, figures, formats);
  const showsMissed = fillUp.missedBefore && stop.role !== 'baselineAfterMissed';
  const tags = [fillUp.isPartial && t`Partial`, showsMissed && t`Missed a fill-up`, doubt && doubtLabel(doubt)];
  const fuel = fillUp.fuel !== null && namesOf(history, 'fuel').length > 1 && shortName(fillUp.fuel);
  // Otherwise the economy would seem to be that of the fuel which this row names.
  const tankFuel = tank && fuel && fuelFinder(history)(tank);
  const ranOn =
    tankFuel &&
    tankFuel !== nameKey(fillUp.fuel!) &&
    t`This tank ran on ${{ name: shortName(tank.start.newest.fuel!) }}`;
  const names = dotted(fuel, fillUp.station && shortName(fillUp.station));
  const words = dotted(names, fillUp.note && clip(fillUp.note, NOTE_START).replace(/\s+/g, ' '));
  const spoken = [
    date,
    dotted(reading, formats.volume(volume)),
    cost,
    ...tags,
    step && t`${{ distance: formats.distance(step.distance) }} driven`,
    names,
    clip(fillUp.note ?? '', 200),
    remark,
    ranOn,
  ]
    .filter(Boolean)
    .join(', ');
  const isLinked = stop.role === 'closesTank' || stop.odometer === null;
  const lead = (
    <>
      {tank && <LeadEconomy fuelUse={tank} formats={formats} withoutDoubts={sumWithoutDoubts([tank], doubts)} />}
      {!tank && !fillUp.isPartial && <Icon name={isLinked ? 'link-outline' : 'flag'} size={20} tone="muted" />}
      {fillUp.isPartial && (
        <Chip text={t({ message: 'Partial', context: 'small chip on a row, at most 8 characters' })} tone="detail" />
      )}
    </>
  );
  const shape = [opensCard ? styles.first : styles.joined, closesCard && styles.last];

  return (
    <RowButton
      id={fillUp.id}
      tank={tank}
      spoken={spoken}
      style={[shape, isHighlighted ? styles.highlighted : styles.row]}
    >
      <FigureRow
        lead={lead}
        title={date}
        money={total === null ? <AppText tone="muted">{cost}</AppText> : cost}
        amounts={amounts}
        rate={unitPrice}
      >
        {!!words && <Detail>{words}</Detail>}
        {ranOn && <Detail tone="muted">{ranOn}</Detail>}
        {remark && <Detail tone="muted">{remark}</Detail>}
        {(showsMissed || doubt) && (
          <View style={styles.chips}>
            {showsMissed && <Chip text={t`Missed a fill-up`} tone="detail" />}
            {doubt && <DoubtChip doubt={doubt} />}
          </View>
        )}
      </FigureRow>
    </RowButton>
  );
}

const useStyles = themedStyles(({ color, tint }) => ({
  row: { backgroundColor: color.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  joined: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: color.hairline },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  highlighted: { backgroundColor: tint.accent },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: 2 },
}));
