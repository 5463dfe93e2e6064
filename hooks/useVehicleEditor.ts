import { useState } from 'react';

import { derive } from '@/contexts/derive';
import { deleteVehicle, saveVehicle, type Edit } from '@/contexts/edits';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { convertVolume } from '@/services/domain/conversion';
import { ofVehicle, type Vehicle } from '@/services/domain/records';
import { newestOf } from '@/services/domain/stops';
import { createVehicleForm } from '@/utils/forms/vehicleForm';

import { unitChangeQuestion } from './unitChangeQuestion';
import { stampOf, useEditor } from './useEditor';

export function useVehicleEditor(id: string | undefined) {
  const store = useStore();
  const locale = useLocale();
  const { ask } = useOverlay();

  const [{ stored, rules, totals, reminders }] = useState(() => {
    const { records } = store;
    const stored = records.vehicles.find((vehicle) => vehicle.id === id);
    const stamp = stampOf(stored);
    return {
      stored,
      rules: createVehicleForm(stamp, stored, locale),
      totals: derive(records, stamp.id).figures.totals,
      reminders: ofVehicle(records.reminders, stamp.id),
    };
  });

  async function planSave(vehicle: Vehicle): Promise<Edit | null> {
    // A capacity that was retyped is already in the new unit.
    const oldCapacity = (vehicle.tankCapacity === stored?.tankCapacity && vehicle.tankCapacity) || undefined;
    const latest = totals ? newestOf(totals.lastStop) : undefined;
    const samples = {
      odometer: latest?.odometer ?? reminders[0]?.lastDoneOdometer,
      volume: latest?.volume ?? oldCapacity,
    };
    const question = stored && unitChangeQuestion(stored, vehicle, samples, locale);
    if (!question) return saveVehicle(vehicle, 'reinterpret');

    const answer = await ask(question);
    const tankCapacity =
      answer === 'convert' && oldCapacity ? convertVolume(oldCapacity, stored, vehicle) : vehicle.tankCapacity;
    return answer && saveVehicle({ ...vehicle, tankCapacity }, answer);
  }

  const contents = `${locale.count(totals?.fillUpCount ?? 0, 'fill-up')} and ${locale.count(reminders.length, 'reminder')}`;
  const deletion = stored && {
    title: `Delete “${stored.name}”?`,
    text: `Its ${contents} will also be deleted. This can’t be undone.`,
    edit: deleteVehicle(stored.id),
  };
  return { ...useEditor({ rules, planSave, deletion }), stored };
}
