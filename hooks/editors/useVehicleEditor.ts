import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, type Vehicle, type VehicleDraft } from '@/domain/log/records';
import { createVehicleForm } from '@/services/forms/vehicleForm';
import { remainsOf } from '@/services/recovery/unreadable';
import { deleteVehicle, saveVehicle, setRetired } from '@/services/store/edits/vehicles';
import { identityOf } from '@/services/store/identity';
import { createFormats } from '@/utils/formats';
import { translated } from '@/utils/translated';
import { shownVehicleNames } from '@/utils/vehicleNames';
import { unitChangeQuestion } from '@/wording/questions/unitChange';
import { currencyQuestion, deleteVehicleQuestion, retirementNotice } from '@/wording/questions/vehicles';

import { useEditor, type Plan } from './useEditor';

const UNIT_NOTICES = translated({ convert: msg`Units converted`, reinterpret: msg`Units changed` });

export function useVehicleEditor(id: string | undefined) {
  const store = useStore();
  const locale = useLocale();
  const { ask } = useOverlay();

  const [{ stored, rules }] = useState(() => {
    const stored = byId(store.records.vehicles, id);
    const start = stored ?? remainsOf(store.unreadable, 'vehicles', id);
    return { stored, rules: createVehicleForm(identityOf(start), start, locale) };
  });

  async function planSave(draft: VehicleDraft): Promise<Plan | null> {
    const relabelling = stored && currencyQuestion(store.records, stored, draft, locale);
    if (relabelling && !(await ask(relabelling))) return null;
    const question = stored && unitChangeQuestion(store.records, stored, draft, locale);
    const notice = stored && stored.isRetired !== draft.isRetired ? retirementNotice(draft) : undefined;
    if (!question) return { edit: saveVehicle(draft, 'reinterpret'), notice };
    const answer = await ask(question);
    return answer && { edit: saveVehicle(draft, answer), notice: UNIT_NOTICES[answer] };
  }

  async function planDelete(vehicle: Vehicle): Promise<Plan | null> {
    const name = shownVehicleNames(store.records.vehicles).get(vehicle.id)!;
    const answer = await ask(deleteVehicleQuestion(vehicle, store.records, locale));
    if (answer === 'retire') {
      return { edit: setRetired(vehicle.id, true), notice: retirementNotice({ ...vehicle, isRetired: true }) };
    }
    return answer ? { edit: deleteVehicle(vehicle.id), notice: t`“${name}” deleted` } : null;
  }

  const formats = createFormats(locale, stored ?? locale.newVehicle());
  const editor = useEditor({ rules, formats, planSave, planDelete: stored && (() => planDelete(stored)) });
  return { editor, stored };
}
