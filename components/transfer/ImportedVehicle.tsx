import { Detail, Heading } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { Summaries, Summary } from '@/components/base/Summary';
import { Field } from '@/components/form/Field';
import { TextBox } from '@/components/form/TextBox';
import { useLocale } from '@/contexts/LocaleContext';
import { useRecords } from '@/contexts/StoreContext';
import { haveSameUnits } from '@/services/domain/conversion';
import type { Units } from '@/services/domain/units';
import type { VehicleAnswers, VehiclePreview } from '@/services/transfer/import/preview';
import { createFormats } from '@/utils/formats';
import { shownVehicleNames, UNIT_LABELS } from '@/utils/labels';
import { dotted, shortName } from '@/utils/text';

const unitsText = ({ distanceUnit, volumeUnit }: Units) =>
  `${UNIT_LABELS[distanceUnit]} and ${UNIT_LABELS[volumeUnit]}`;

function Outcome({
  vehicle,
  result,
  fileUnits,
}: Pick<VehiclePreview, 'vehicle'> & { result: NonNullable<VehiclePreview['result']>; fileUnits: Units | null }) {
  const formats = createFormats(useLocale(), vehicle);
  const { fillUps, repeats, added, figures } = result;
  const partials = fillUps.filter(({ isPartial }) => isPartial).length;
  const average = figures.lifetime ?? figures.estimate;
  const { spend } = figures.totals;
  const isConverted = fileUnits && !haveSameUnits(fileUnits, vehicle);
  return (
    <>
      <Heading testID="import-count" size="lg">
        {fillUps.length > 0
          ? formats.count(fillUps.length, 'fill-up')
          : repeats > 0
            ? 'Nothing new'
            : 'No row can be imported'}
      </Heading>
      <Detail>
        {[
          added.projection && `${formats.date(added.projection.firstDay)} to ${formats.date(added.projection.lastDay)}`,
          dotted(
            formats.count(partials, 'partial'),
            `${formats.digits(String(added.totals.unpriced))} without a price`,
            `${formats.count(repeats, 'repeat')} skipped`,
          ),
          isConverted ? `Converted from ${unitsText(fileUnits)} to ${unitsText(vehicle)}` : `In ${unitsText(vehicle)}`,
        ]
          .filter(Boolean)
          .join('\n')}
      </Detail>
      <Summaries>
        <Summary
          testID="import-average"
          label={figures.lifetime || !average ? 'Average afterwards' : 'Estimate afterwards'}
          value={average ? formats.economy(average, vehicle.economyUnit).value : null}
          unit={average ? UNIT_LABELS[vehicle.economyUnit] : undefined}
        />
        <Summary testID="import-spend" label="Spend afterwards" value={spend ? formats.money(spend) : null} />
      </Summaries>
    </>
  );
}

interface Props {
  preview: VehiclePreview;
  fileUnits: Units | null;
  needsLastOdometer: boolean;
  answers: VehicleAnswers;
  onAnswer(answers: VehicleAnswers): void;
}

/** One of a file's vehicles: where its fill-ups go, and what comes of them. */
export function ImportedVehicle({ preview, fileUnits, needsLastOdometer, answers, onAnswer }: Props) {
  const names = [...shownVehicleNames(useRecords().vehicles)];
  const { label, vehicle, isNew, errors, result } = preview;
  const destinations = [[null, 'New vehicle'] as const, ...names].map(([vehicleId, name]) => ({
    label: name,
    isChosen: vehicleId === (isNew ? null : vehicle.id),
    onPress: () => onAnswer({ vehicleId }),
  }));
  return (
    <Panel testID="import-vehicle">
      {names.length > 0 && (
        <Field label={label ? `Add “${shortName(label)}” to` : 'Add to'}>
          <ChoiceChips label="Vehicle" choices={destinations} />
        </Field>
      )}
      {isNew && (
        <TextBox
          label="Name"
          caption="Name of the new vehicle"
          value={answers.name ?? vehicle.name}
          error={errors.name}
          onChangeText={(name) => onAnswer({ name })}
        />
      )}
      {needsLastOdometer && (
        <TextBox
          label="Odometer at the last fill-up"
          inputMode="decimal"
          unit={UNIT_LABELS[(fileUnits ?? vehicle).distanceUnit]}
          helper="The file has only trips, so the readings are counted back from this one."
          value={answers.lastOdometer ?? ''}
          error={errors.lastOdometer}
          onChangeText={(lastOdometer) => onAnswer({ lastOdometer })}
        />
      )}
      {result && <Outcome vehicle={vehicle} result={result} fileUnits={fileUnits} />}
    </Panel>
  );
}
