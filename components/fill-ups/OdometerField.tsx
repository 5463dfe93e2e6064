import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ChoiceChips, type Choice } from '@/components/base/ChoiceChips';
import { FormViewsContext } from '@/components/form/FormViewsContext';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { useProvided } from '@/contexts/provided';
import { useRecords } from '@/contexts/StoreContext';
import type { Day } from '@/domain/numbers/days';
import { setValues } from '@/hooks/editors/setValues';
import type { FillUpForm, FillUpValues } from '@/services/forms/fillUpForm';
import { vehiclesThatFit } from '@/services/review/fittingFixes';
import { shownVehicleNames } from '@/utils/vehicleNames';

/** The odometer, with the previous reading and the ways out of one that does not fit. */
export function OdometerField({ rules, onChangeVehicle }: { rules: FillUpForm; onChangeVehicle(id: string): void }) {
  const navigation = useNavigation();
  const { vehicle, formats } = useLogbook();
  const records = useRecords();
  const form = useFormContext<FillUpValues>();
  const date = useWatch<FillUpValues, 'date'>({ name: 'date' });
  const { field, fieldState } = useController<FillUpValues, 'odometer'>({ name: 'odometer' });
  const { field: noReading } = useController<FillUpValues, 'hasNoReading'>({ name: 'hasNoReading' });
  const { inputs } = useProvided(FormViewsContext);
  const [isTyping, setTyping] = useState(false);
  const previous = rules.previousOn(date);

  // Every reading begins like a trip, so nothing is offered while it is being typed.
  const { trip, clash, misfit, likelyDate } =
    fieldState.invalid || !isTyping ? rules.odometerHelp({ date, odometer: field.value }) : {};
  const choices: Choice[] = [];
  for (const { id } of misfit ? vehiclesThatFit(records, misfit, vehicle.id) : []) {
    choices.push({
      label: t`It’s for ${{ name: shownVehicleNames(records.vehicles).get(id)! }}`,
      onPress: () => onChangeVehicle(id),
    });
  }
  if (trip) {
    const label = t`After a trip of ${{ distance: formats.distance(trip.distance) }}: ${{ reading: formats.distanceValue(trip.odometer) }}`;
    choices.push({ label, onPress: () => field.onChange(trip.text) });
  }
  if (likelyDate) {
    const label = t`Change ${{ date: formats.date(date as Day) }} to ${{ otherDate: formats.date(likelyDate) }}`;
    const onPress = () => {
      setValues(form, { date: likelyDate });
      void form.trigger('odometer');
    };
    choices.push({ label, onPress });
  }
  if (clash && fieldState.invalid) {
    // Pushed, so that this form waits underneath.
    const onPress = () => navigation.dispatch(StackActions.push('FillUp', { id: clash.id }));
    choices.push({ label: t`Edit that fill-up`, onPress });
  }

  function goWithoutReading() {
    noReading.onChange(true);
    inputs.get('volume')?.focus();
  }
  const offersNoReading = field.value.trim() === '' && !noReading.value;

  return (
    <>
      <TextField
        name="odometer"
        label={t`Odometer`}
        isInline
        isLarge
        inputMode="decimal"
        unit={formats.distanceUnit}
        placeholder={noReading.value ? t({ message: 'No reading', comment: 'The odometer was not noted.' }) : undefined}
        button={offersNoReading ? { label: t`No reading`, onPress: goWithoutReading } : undefined}
        onType={() => noReading.value && noReading.onChange(false)}
        autoFocus={rules.isNew}
        next="volume"
        onFocusChange={setTyping}
        helper={
          previous
            ? t`Previous: ${{ distance: formats.distance(previous.odometer) }} on ${{ date: formats.date(previous.date) }}`
            : t`No earlier reading`
        }
      />
      {choices.length > 0 && <ChoiceChips choices={choices} />}
    </>
  );
}
