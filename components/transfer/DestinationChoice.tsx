import { t } from '@lingui/core/macro';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Field } from '@/components/form/Field';
import { byId, type Vehicle } from '@/domain/log/records';
import type { MeetingAnswers } from '@/domain/pairing/incomingLog';
import { dotted, shortName } from '@/utils/text';
import { shownVehicleNames } from '@/utils/vehicleNames';

interface Props {
  /** What the file calls the vehicle, if anything. */
  name: string;
  destinations: readonly Vehicle[];
  /** Null for a new vehicle, and undefined if it is left out. */
  chosenId: string | null | undefined;
  onChoose(answers: MeetingAnswers & { vehicleId: string | null }): void;
  onLeaveOut?(): void;
}

/** Where an incoming vehicle's records go. Choosing again forgets what was said about them. */
export function DestinationChoice({ name, destinations, chosenId, onChoose, onLeaveOut }: Props) {
  const choices = [[null, t`New vehicle`] as const, ...shownVehicleNames(destinations)].map(([vehicleId, label]) => ({
    label: dotted(label, byId(destinations, vehicleId)?.isRetired && t`Retired`),
    isChosen: vehicleId === chosenId,
    onPress: () => onChoose({ vehicleId, keeps: undefined, wanted: undefined, clearsMarks: undefined }),
  }));
  const leavingOut = onLeaveOut
    ? [
        {
          label: t({ message: 'Leave out', comment: 'A choice: do not import this vehicle.' }),
          isChosen: chosenId === undefined,
          onPress: onLeaveOut,
        },
      ]
    : [];
  return (
    <Field label={name ? t`Add “${{ name: shortName(name) }}” to` : t`Add to`}>
      <ChoiceChips label={t`Vehicle`} choices={[...choices, ...leavingOut]} />
    </Field>
  );
}
