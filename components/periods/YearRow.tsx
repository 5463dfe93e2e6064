import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { useSpokenEconomyUnit } from '@/contexts/StoreContext';
import { ALL_TIME } from '@/domain/figures/periods';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { vehiclePeriodOf } from '@/services/store/derive';
import { dotted } from '@/utils/text';
import { describePeriod, spokenPeriod } from '@/wording/stats/periods';

import { PeriodFigures } from './PeriodFigures';
import { YearWorking } from './YearWorking';

/** A year, or all of them together, which opens its working. */
export function YearRow({ name, onOpen }: { name: string; onOpen(): void }) {
  const logbook = useLogbook();
  const { vehicle, locale, formats } = logbook;
  const unit = useSpokenEconomyUnit();
  const [isOpen, setOpen] = useState(false);
  const year = vehiclePeriodOf(logbook, useServiceReadings(), name);
  const described = describePeriod(
    name === ALL_TIME ? t`All time` : locale.year(name),
    logbook,
    year,
    vehicle.distanceUnit,
  );
  const text = {
    ...described,
    amounts: dotted(described.amounts, year.period.volume > 0 && formats.volumeSum(year.period.volume)),
  };
  function toggle() {
    if (!isOpen) onOpen();
    setOpen(!isOpen);
  }
  return (
    <>
      <Touchable
        testID={name === ALL_TIME ? 'all-time-row' : 'year-row'}
        label={spokenPeriod(text, unit)}
        accessibilityHint={t`Shows how this is calculated`}
        aria-expanded={isOpen}
        onPress={toggle}
      >
        <PeriodFigures
          text={text}
          icon={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />}
        />
      </Touchable>
      {isOpen && <YearWorking {...year} />}
    </>
  );
}
