import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, ofVehicle, type Vehicle, type VehicleDraft } from '@/services/domain/records';
import { deleteVehicle, saveVehicle } from '@/services/store/edits/vehicles';
import { remainsOf } from '@/services/store/unreadable';
import { createVehicleForm } from '@/utils/forms/vehicleForm';
import { shownVehicleNames } from '@/utils/labels';

import { unitChangeQuestion } from './questions/unitChange';
import { identityOf, useEditor, type Plan } from './useEditor';

const UNIT_NOTICES = { convert: 'Units converted', reinterpret: 'Units changed' };

export function useVehicleEditor(id: string | undefined) {
  const store = useStore();
  const locale = useLocale();
  const { ask, confirm } = useOverlay();

  const [{ stored, rules }] = useState(() => {
    const stored = byId(store.records.vehicles, id);
    const start = stored ?? remainsOf(store.unreadable, 'vehicles', id);
    return { stored, rules: createVehicleForm(identityOf(start), start, locale) };
  });

  async function planSave(draft: VehicleDraft): Promise<Plan | null> {
    const question = stored && unitChangeQuestion(store.records, stored, draft, locale);
    if (!question) return { edit: saveVehicle(draft, 'reinterpret') };
    const answer = await ask(question);
    return answer && { edit: saveVehicle(draft, answer), notice: UNIT_NOTICES[answer] };
  }

  async function planDelete(vehicle: Vehicle): Promise<Plan | null> {
    const { vehicles, fillUps, reminders, services } = store.records;
    const name = `“${shownVehicleNames(vehicles).get(vehicle.id)}”`;
    const contents = `${locale.count(ofVehicle(fillUps, vehicle.id).length, 'fill-up')} and ${locale.count(ofVehicle(reminders, vehicle.id).length, 'reminder')}`;
    const serviceCount = ofVehicle(services, vehicle.id).length;
    const history = serviceCount > 0 ? ` So will its history of ${locale.count(serviceCount, 'service')}.` : '';
    const isSure = await confirm(`Delete ${name}?`, `Its ${contents} will also be deleted.${history}`, 'Delete');
    return isSure ? { edit: deleteVehicle(vehicle.id), notice: `${name} deleted` } : null;
  }

  const editor = useEditor({ rules, planSave, planDelete: stored && (() => planDelete(stored)) });
  return { editor, stored };
}
