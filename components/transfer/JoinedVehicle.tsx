import { t } from '@lingui/core/macro';

import { Detail } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/contexts/LocaleContext';
import type { Vehicle } from '@/domain/log/records';
import type { BackupAnswers, BackupVehicle } from '@/services/transfer/backup/meetBackup';
import { createFormats } from '@/utils/formats';
import { remarkText } from '@/wording/import/findings';
import { unitsText } from '@/wording/labels';

import { DestinationChoice } from './DestinationChoice';
import { MeetingChoices } from './MeetingChoices';
import { MeetingOutcome } from './MeetingOutcome';
import { NewRecords } from './NewRecords';

interface Props {
  preview: BackupVehicle;
  destinations: readonly Vehicle[];
  answers: BackupAnswers;
  onAnswer(sourceId: string, answers: BackupAnswers): void;
}

/** One of a backup's vehicles: where its records go, and what comes of them. */
export function JoinedVehicle({ preview, destinations, answers, onAnswer }: Props) {
  const { source, vehicle, isNew, isWanted, wasDeleted, asksUnits, units, meeting } = preview;
  const formats = createFormats(useLocale(), vehicle);
  const answer = (more: BackupAnswers) => onAnswer(source.id, more);
  const [fileUnits, ownUnits] = [unitsText(source), unitsText(vehicle)];
  return (
    <>
      <Panel testID="import-vehicle">
        <DestinationChoice
          name={source.name}
          destinations={destinations}
          chosenId={!isWanted ? undefined : isNew ? null : vehicle.id}
          onChoose={(more) => answer({ ...more, isWanted: true })}
          onLeaveOut={() => answer({ isWanted: false })}
        />
        {wasDeleted && <Detail>{t`You deleted this vehicle on this device.`}</Detail>}
        {isWanted && asksUnits && (
          <Field label={t`It is in ${fileUnits} in the file, and in ${ownUnits} here`}>
            <ChoiceChips
              label={t`Units`}
              choices={[
                {
                  label: t`Convert its numbers`,
                  isChosen: answers.converts === true,
                  onPress: () => answer({ converts: true }),
                },
                {
                  label: t`Keep its numbers`,
                  isChosen: answers.converts === false,
                  onPress: () => answer({ converts: false }),
                },
              ]}
            />
          </Field>
        )}
        {meeting && <MeetingOutcome vehicle={vehicle} meeting={meeting} fileUnits={units} formats={formats} />}
        {meeting && source.currency !== vehicle.currency && (
          <Detail>
            {remarkText({ code: 'otherCurrencies', currencies: [source.currency], shownAs: vehicle.currency })}
          </Detail>
        )}
      </Panel>
      {meeting && <MeetingChoices meeting={meeting} formats={formats} answers={answers} onAnswer={answer} />}
      {meeting && <NewRecords meeting={meeting} formats={formats} answers={answers} onAnswer={answer} />}
    </>
  );
}
