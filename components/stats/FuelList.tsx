import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Detail, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { FigureRow, LeadEconomy, NoEconomy } from '@/components/economy/FigureRow';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit, useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { sumWithoutDoubts } from '@/domain/doubts/openDoubts';
import { fuelFigures, type FuelFigures } from '@/domain/figures/fuels';
import { namesOf } from '@/services/store/derive';
import { space } from '@/theme';
import { shortName } from '@/utils/text';
import { doubtLabel } from '@/wording/doubts';
import { fuelCostSum, fuelVerdict } from '@/wording/stats/fuels';
import { economySum } from '@/wording/stats/sums';
import { averageText } from '@/wording/stats/yearWorking';

import { ShortList } from './ShortList';
import { Sum } from './WorkingPanel';

function FuelWorking({ fuel: { key, average, latestPrice } }: { fuel: FuelFigures }) {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { vehicle, formats } = logbook;
  const unit = useEconomyUnit();
  return (
    <View testID="fuel-working" style={styles.working}>
      <Detail>{t`A tank counts for the fuel that it started with, unless another was added on the way.`}</Detail>
      {average && <Detail>{averageText(average, formats)}</Detail>}
      {average && <Sum text={economySum(average, vehicle, unit, formats)} />}
      {average && latestPrice && (
        <>
          <Detail>{t`The cost is at this fuel’s latest price, ${{ price: formats.unitPrice(latestPrice) }}.`}</Detail>
          <Sum text={fuelCostSum(average, latestPrice, logbook)} />
        </>
      )}
      <Button label={t`Rename`} size="sm" onPress={() => navigation.navigate('Rename', { field: 'fuel', key })} />
    </View>
  );
}

function FuelRow({ fuel, main }: { fuel: FuelFigures; main: FuelFigures }) {
  const logbook = useLogbook();
  const { formats, doubts } = logbook;
  const unit = useSpokenEconomyUnit();
  const [isOpen, setOpen] = useState(false);
  const { average, tanks, costPerDistance } = fuel;
  const [title, amounts, verdict] = [
    shortName(fuel.name),
    formats.count(tanks.length, 'tank'),
    fuelVerdict(fuel, main, logbook),
  ];
  const cost = costPerDistance && `${formats.costPerDistance(costPerDistance)}/${formats.distanceUnit}`;
  const doubt = doubts.tanks.get(tanks.find((tank) => doubts.tanks.has(tank))!);
  const spoken = [
    title,
    average && formats.economy(average, unit).spoken,
    amounts,
    cost,
    verdict,
    doubt && doubtLabel(doubt),
  ];
  return (
    <View>
      <Touchable
        testID="fuel-row"
        label={spoken.filter(Boolean).join(', ')}
        accessibilityHint={t`Shows how this is calculated`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <FigureRow
          lead={
            average ? (
              <LeadEconomy fuelUse={average} formats={formats} withoutDoubts={sumWithoutDoubts(tanks, doubts)} />
            ) : (
              <NoEconomy />
            )
          }
          title={title}
          icon={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />}
          money={cost}
          amounts={amounts}
          rate={null}
        >
          {verdict && (
            <Detail {...(fuel.paysBelowShare ? { weight: 'semibold', tone: 'text' } : { tone: 'muted' })}>
              {verdict}
            </Detail>
          )}
          {doubt && <DoubtChip doubt={doubt} />}
        </FigureRow>
      </Touchable>
      {isOpen && <FuelWorking fuel={fuel} />}
    </View>
  );
}

/** Out of sight until the vehicle has two fuels. */
export function FuelList() {
  const { history, doubts } = useLogbook();
  if (namesOf(history, 'fuel').length < 2) return null;
  const fuels = fuelFigures(history, ({ id }) => !doubts.prices.has(id));
  return (
    <>
      <Heading>{t({ message: 'Fuels', comment: 'Kinds or grades of fuel.' })}</Heading>
      <ShortList items={fuels}>{(fuel) => <FuelRow key={fuel.key} fuel={fuel} main={fuels[0]!} />}</ShortList>
    </>
  );
}

const styles = StyleSheet.create({ working: { gap: space.sm, padding: space.md, paddingTop: 0 } });
