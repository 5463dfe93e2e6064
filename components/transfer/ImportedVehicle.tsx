import { t } from '@lingui/core/macro';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { SwitchRow } from '@/components/form/SwitchField';
import { TextBox } from '@/components/form/TextBox';
import { useLocale } from '@/contexts/LocaleContext';
import { VEHICLE_TYPES, type Vehicle } from '@/domain/log/records';
import type { Units } from '@/domain/numbers/units';
import type { VehicleAnswers } from '@/services/transfer/import/answers';
import type { VehiclePreview } from '@/services/transfer/import/meeting/meetLog';
import { createFormats } from '@/utils/formats';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { errorText } from '@/wording/import/findings';
import { TYPE_LABELS } from '@/wording/labels';

import { DestinationChoice } from './DestinationChoice';
import { ImportedRows } from './ImportedRows';
import { MeetingChoices } from './MeetingChoices';
import { MeetingOutcome } from './MeetingOutcome';
import { NewRecords } from './NewRecords';

interface Props {
  preview: VehiclePreview;
  destinations: readonly Vehicle[];
  fileUnits: Units | null;
  answers: VehicleAnswers;
  onAnswer(answers: VehicleAnswers): void;
}

function NewVehicleFields({ preview: { vehicle, errors }, answers, onAnswer }: Props) {
  const formats = createFormats(useLocale(), vehicle);
  return (
    <>
      <TextBox
        label={t`Name`}
        caption={t`Name of the new vehicle`}
        value={answers.name ?? vehicle.name}
        error={errorText(errors.name, formats)}
        onChangeText={(name) => onAnswer({ name })}
      />
      <ChoiceChips
        label={t({ message: 'Type', comment: 'A noun: car, motorcycle or scooter.' })}
        choices={VEHICLE_TYPES.map((type) => ({
          label: TYPE_LABELS[type],
          isChosen: type === vehicle.type,
          onPress: () => onAnswer({ type }),
        }))}
      />
      <TextBox
        label={t`Currency symbol`}
        caption={t`Currency`}
        isInline
        autoCapitalize="none"
        value={answers.currency ?? (errors.currency ? '' : vehicle.currency)}
        error={errorText(errors.currency, formats)}
        onChangeText={(currency) => onAnswer({ currency })}
      />
    </>
  );
}

/** One of a file's vehicles: where its fill-ups go, and what comes of them. */
export function ImportedVehicle(props: Props) {
  const { preview, destinations, fileUnits, answers, onAnswer } = props;
  const { label, vehicle, isNew, needsLastOdometer, errors, meeting, report } = preview;
  const formats = createFormats(useLocale(), vehicle);
  return (
    <>
      <Panel testID="import-vehicle">
        {destinations.length > 0 && (
          <DestinationChoice
            name={label}
            destinations={destinations}
            chosenId={isNew ? null : vehicle.id}
            onChoose={onAnswer}
          />
        )}
        {isNew && <NewVehicleFields {...props} />}
        {needsLastOdometer && (
          <TextBox
            label={t`Odometer at the last fill-up`}
            inputMode="decimal"
            unit={UNIT_LABELS[(fileUnits ?? vehicle).distanceUnit]}
            helper={t`The file has only trips, so the readings are counted back from this one.`}
            value={answers.lastOdometer ?? ''}
            error={errorText(errors.lastOdometer, formats)}
            onChangeText={(lastOdometer) => onAnswer({ lastOdometer })}
          />
        )}
        {meeting && (
          <MeetingOutcome
            vehicle={vehicle}
            meeting={meeting}
            repeats={report?.repeats}
            fileUnits={fileUnits}
            formats={formats}
          />
        )}
        {report?.isPoor && (
          <SwitchRow
            label={t`Import anyway`}
            helper={t`Most rows are left out or look wrong. Check the vehicle, the units and the columns first.`}
            isOn={answers.acceptsLosses ?? false}
            onChange={(acceptsLosses) => onAnswer({ acceptsLosses })}
          />
        )}
      </Panel>
      {meeting && <MeetingChoices meeting={meeting} formats={formats} answers={answers} onAnswer={onAnswer} />}
      {report && <ImportedRows report={report} formats={formats} />}
      {meeting && <NewRecords meeting={meeting} formats={formats} answers={answers} onAnswer={onAnswer} />}
    </>
  );
}
