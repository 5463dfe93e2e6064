import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useEconomyUnit } from '@/contexts/StoreContext';
import { leavingMarkBehind } from '@/domain/doubts/missedMarks';
import { previewAround } from '@/domain/log/placement';
import type { FillUpForm, FillUpValues } from '@/services/forms/fillUpForm';
import { effectOfSaving, stillNeeded } from '@/wording/log/liveLine';

/** Says what saving will do, as the driver types. */
export function LiveLine({ rules }: { rules: FillUpForm }) {
  const logbook = useLogbook();
  const { vehicle, history } = logbook;
  const unit = useEconomyUnit(vehicle.id);
  const values = useWatch<FillUpValues>() as FillUpValues;
  const draft = rules.readUnpriced(values);
  const nearby = draft && previewAround(history, ...leavingMarkBehind(history, draft, rules.stored));
  return (
    <PreviewLine
      testID="live-line"
      {...(nearby ? effectOfSaving(draft, nearby, logbook, unit) : stillNeeded(values))}
    />
  );
}
