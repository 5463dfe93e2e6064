import { msg, plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, ofVehicle, type Vehicle, type VehicleDraft } from '@/services/domain/records';
import { deleteVehicle, saveVehicle, setRetired } from '@/services/store/edits/vehicles';
import { remainsOf } from '@/services/store/unreadable';
import { createVehicleForm } from '@/utils/forms/vehicleForm';
import { sentences } from '@/utils/text';
import { translated } from '@/utils/translated';
import { shownVehicleNames } from '@/utils/vehicleNames';

import { unitChangeQuestion } from './questions/unitChange';
import { retirementNotice } from './useBringBack';
import { identityOf, useEditor, type Plan } from './useEditor';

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
    const question = stored && unitChangeQuestion(store.records, stored, draft, locale);
    const notice = stored && stored.isRetired !== draft.isRetired ? retirementNotice(draft) : undefined;
    if (!question) return { edit: saveVehicle(draft, 'reinterpret'), notice };
    const answer = await ask(question);
    return answer && { edit: saveVehicle(draft, answer), notice: UNIT_NOTICES[answer] };
  }

  async function planDelete(vehicle: Vehicle): Promise<Plan | null> {
    const { vehicles, fillUps, reminders, services } = store.records;
    const name = shownVehicleNames(vehicles).get(vehicle.id)!;
    const fillUpsText = locale.count(ofVehicle(fillUps, vehicle.id).length, 'fill-up');
    const remindersText = locale.count(ofVehicle(reminders, vehicle.id).length, 'reminder');
    const count = ofVehicle(services, vehicle.id).length;
    const n = locale.integer(count);
    const losses = sentences(
      t`Its ${{ fillUps: fillUpsText }} and ${{ reminders: remindersText }} will also be deleted.`,
      count > 0 &&
        plural(count, { one: `So will its history of ${n} service.`, other: `So will its history of ${n} services.` }),
    );
    const mayRetire = !vehicle.isRetired && ofVehicle(fillUps, vehicle.id).length + count > 0;
    const answer = await ask({
      title: t`Delete “${name}”?`,
      paragraphs: [
        { text: losses },
        ...(mayRetire ? [{ text: t`If you have sold it, retiring it keeps its log and stops its reminders.` }] : []),
      ],
      answers: [
        { key: 'delete', label: t`Delete`, look: 'danger' },
        ...(mayRetire ? [{ key: 'retire', label: t`Retire it instead` }] : []),
      ],
    });
    if (answer === 'retire') {
      return { edit: setRetired(vehicle.id, true), notice: retirementNotice({ ...vehicle, isRetired: true }) };
    }
    return answer ? { edit: deleteVehicle(vehicle.id), notice: t`“${name}” deleted` } : null;
  }

  const editor = useEditor({ rules, planSave, planDelete: stored && (() => planDelete(stored)) });
  return { editor, stored };
}
