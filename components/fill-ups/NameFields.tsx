import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { nameKey, type NameField } from '@/domain/log/names';
import type { FillUpValues } from '@/services/forms/fillUpForm';
import { namesOf } from '@/services/store/derive';
import { shortName } from '@/utils/text';
import { NAME_LABELS, usualFuels } from '@/wording/labels';

const MOST_SUGGESTED = 5;

export function FuelOrStationField({ field }: { field: NameField }) {
  const form = useFormContext<FillUpValues>();
  const typed = nameKey(useWatch({ control: form.control, name: field }));
  const names = namesOf(useLogbook().history, field).map(({ name }) => name);
  const known = names.length === 0 && field === 'fuel' ? usualFuels() : names;
  // Typing the start of an older name brings it forward.
  const isBegun = (name: string) => Number(typed !== '' && nameKey(name) !== typed && nameKey(name).startsWith(typed));
  const choices = [...known]
    .sort((a, b) => isBegun(b) - isBegun(a))
    .slice(0, MOST_SUGGESTED)
    .map((name) => ({
      label: shortName(name),
      isChosen: nameKey(name) === typed,
      onPress: () => form.setValue(field, name, { shouldDirty: true, shouldValidate: form.formState.isSubmitted }),
    }));
  return (
    <>
      <TextField name={field} label={NAME_LABELS[field]} placeholder={t`Optional`} />
      {choices.length > 0 && <ChoiceChips choices={choices} />}
    </>
  );
}

/** The names that are not in sight already. A station that is stored opens them. */
export function MoreDetails({ defaults }: { defaults: FillUpValues }) {
  const [isOpen, setOpen] = useState(defaults.station !== '');
  if (!isOpen) return <Button label={t`More details`} look="plain" size="sm" onPress={() => setOpen(true)} />;
  return (
    <>
      {defaults.fuel === '' && <FuelOrStationField field="fuel" />}
      <FuelOrStationField field="station" />
    </>
  );
}
