import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Detail, Heading } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { LiveText } from '@/components/base/LiveText';
import { Panel } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { Stepper } from '@/components/base/Stepper';
import { Summaries, Summary } from '@/components/base/Summary';
import { useLogbook } from '@/contexts/LogbookContext';
import { useFromStore, useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { ALL_TIME } from '@/domain/figures/periods';
import { inUse, oldestFirst } from '@/domain/log/records';
import { add } from '@/domain/numbers/decimal';
import { yearsWithCosts } from '@/domain/service-book/runningCosts';
import { vehiclesTogether, type VehiclePeriod } from '@/domain/service-book/vehicleComparison';
import { logbookOf, serviceReadingsOf, vehiclePeriodOf, type Logbook } from '@/services/store/derive';
import { createFormats } from '@/utils/formats';
import { shownVehicleNames } from '@/utils/vehicleNames';
import { costPartsText, describePeriod, spokenPeriod, unpricedNote, type PeriodText } from '@/wording/stats/periods';

import { PeriodFigures } from './PeriodFigures';

function VehicleRow({ text }: { text: PeriodText }) {
  const unit = useSpokenEconomyUnit();
  return (
    <View testID="compared-vehicle" accessible role="group" aria-label={spokenPeriod(text, unit)}>
      <PeriodFigures text={text} />
    </View>
  );
}

function Together({ all }: { all: readonly VehiclePeriod[] }) {
  const { vehicle, locale, formats } = useLogbook();
  const { distance, notLogged, unpriced, spend } = vehiclesTogether(all, vehicle.distanceUnit);
  return (
    <Panel testID="vehicles-together">
      <Heading>{t`All vehicles`}</Heading>
      <Summaries>
        <Summary
          label={t`Distance`}
          value={distance && formats.distanceValue(distance)}
          unit={formats.distanceUnit}
          missing={t`No readings`}
        />
        {[...spend].map(([currency, costs]) => {
          const inCurrency = createFormats(locale, { ...vehicle, currency });
          return (
            <Summary
              key={currency}
              label={
                spend.size > 1 ? t`Spend in ${currency}` : t({ message: 'Spend', comment: 'A noun: the money spent.' })
              }
              value={inCurrency.money(add(costs.fuel, costs.services))}
              caption={costPartsText(costs, inCurrency)}
            />
          );
        })}
      </Summaries>
      {notLogged && <Detail tone="muted">{t`Plus ${{ distance: formats.distance(notLogged) }} not logged.`}</Detail>}
      {spend.size > 0 && unpriced > 0 && <Detail tone="muted">{unpricedNote(unpriced, formats)}</Detail>}
      {spend.size > 1 && <Detail tone="muted">{t`Each currency has its own total.`}</Detail>}
    </Panel>
  );
}

/** Every vehicle over a year or all time, in the active one's units. The retired come last. */
export function ComparedVehicles() {
  const { vehicle: active, locale } = useLogbook();
  const records = useFromStore((store) => store.records);
  const [wanted, setWanted] = useState(ALL_TIME);
  const vehicles = [...inUse(records.vehicles), ...oldestFirst(records.vehicles).filter(({ isRetired }) => isRetired)];
  const logbooks = vehicles.map(({ id }) => logbookOf(records, id, locale)!);
  const servicesOf = ({ vehicle, history }: Logbook) => serviceReadingsOf(records.services, vehicle.id, history);
  const years = logbooks.flatMap((logbook) => yearsWithCosts(logbook.months, servicesOf(logbook)));
  const periods = [...[...new Set(years)].sort(), ALL_TIME];
  const name = periods.includes(wanted) ? wanted : ALL_TIME;
  const all = logbooks.map((logbook) => vehiclePeriodOf(logbook, servicesOf(logbook), name));
  const names = shownVehicleNames(records.vehicles);

  return (
    <ScrollView testID="vehicle-comparison" tabIndex={0} contentContainerStyle={layout.body}>
      <PanelList>
        <Stepper
          noun="year"
          index={periods.indexOf(name)}
          count={periods.length}
          onChange={(index) => setWanted(periods[index]!)}
        >
          <LiveText testID="compared-period" role="heading" aria-level={2} size="lg" weight="bold">
            {name === ALL_TIME ? t`All time` : locale.year(name)}
          </LiveText>
        </Stepper>
        {logbooks.map((logbook, i) => {
          const { vehicle } = logbook;
          const text = describePeriod(names.get(vehicle.id)!, logbook, all[i]!, active.distanceUnit);
          return (
            <VehicleRow
              key={vehicle.id}
              text={
                vehicle.isRetired
                  ? {
                      ...text,
                      notes: [
                        t({ message: 'Retired', comment: 'Of a vehicle that is sold or off the road.' }),
                        ...text.notes,
                      ],
                    }
                  : text
              }
            />
          );
        })}
      </PanelList>
      <Together all={all} />
    </ScrollView>
  );
}
