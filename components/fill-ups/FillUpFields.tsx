import { useWatch } from 'react-hook-form';

import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import type { FillUpEditing } from '@/hooks/useFillUpEditor';
import { isDay } from '@/services/domain/days';
import { exact } from '@/services/domain/decimal';
import { previousFillUp } from '@/services/domain/placement';
import type { FillUpValues } from '@/utils/forms/fillUpForm';

import { PriceField } from './PriceField';

export function FillUpFields({ stored, others, rules }: Pick<FillUpEditing, 'stored' | 'others' | 'rules'>) {
  const { formats } = useLogbook();
  const date = useWatch<FillUpValues, 'date'>({ name: 'date' });
  const previous = isDay(date) && previousFillUp(others, date, stored && exact(stored.odometer));
  return (
    <>
      <Panel>
        <TextField
          name="odometer"
          label="Odometer"
          inputMode="decimal"
          unit={formats.distanceUnit}
          autoFocus={!stored}
          next="volume"
          helper={
            previous
              ? `Previous: ${formats.distance(exact(previous.odometer))} on ${formats.date(previous.date)}`
              : 'No earlier fill-up'
          }
        />
        <TextField name="volume" label="Volume" inputMode="decimal" unit={formats.volumeUnit} next="price" />
        <PriceField rules={rules} />
      </Panel>
      <Panel>
        <SwitchField name="isPartial" label="Partial" helper="Not filled to the top" />
        <SwitchField name="missedBefore" label="Missed a fill-up" helper="One before this was not logged" />
        <DateField name="date" label="Date" />
        <TextField name="note" label="Note" placeholder="Optional" multiline />
      </Panel>
    </>
  );
}
