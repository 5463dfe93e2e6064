import { t } from '@lingui/core/macro';

import { Detail } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { SwitchRow } from '@/components/form/SwitchField';
import { useLocale } from '@/contexts/LocaleContext';
import type { Answers } from '@/services/transfer/import/answers';
import type { PartPreview } from '@/services/transfer/import/importFile';
import type { Part } from '@/services/transfer/import/tables/readParts';
import { shortName } from '@/utils/text';
import { remarkText } from '@/wording/import/findings';

import { ColumnChoices } from './ColumnChoices';
import { ColumnQuestions } from './ColumnQuestions';
import { ImportedVehicle } from './ImportedVehicle';
import { OpenQuestions } from './OpenQuestions';

interface Props {
  part: Part;
  preview: PartPreview;
  isAlone: boolean;
  /** Only its columns are then shown, since giving one another meaning may be the way on. */
  isRefused: boolean;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

function Outcome({ part, preview, answers, onAnswer }: Props) {
  return (
    <>
      {part.source === null && (
        <ColumnQuestions
          table={part.table}
          questions={preview.questions}
          onChoose={(topic, key) => onAnswer({ choices: { ...answers.choices, [topic]: key } })}
        />
      )}
      <OpenQuestions preview={preview} answers={answers} onAnswer={onAnswer} />
      {preview.vehicles.map((vehicle) => {
        const given = answers.vehicles?.get(vehicle.label) ?? {};
        return (
          <ImportedVehicle
            key={vehicle.label}
            preview={vehicle}
            destinations={preview.destinations}
            fileUnits={preview.units}
            answers={given}
            onAnswer={(more) =>
              onAnswer({ vehicles: new Map(answers.vehicles).set(vehicle.label, { ...given, ...more }) })
            }
          />
        );
      })}
      {[...new Set(preview.remarks.map(remarkText))].map((remark) => (
        <Detail key={remark}>{remark}</Detail>
      ))}
    </>
  );
}

/** One of a file's tables, sheets or exports. */
export function ImportedPart(props: Props) {
  const { part, preview, isAlone, isRefused, answers, onAnswer } = props;
  const locale = useLocale();
  const { rows } = part.source === null ? part.table : part.logFile;
  const isWanted = answers.isWanted ?? preview.isWanted;
  return (
    <>
      {!isAlone && (
        <Panel>
          <SwitchRow
            label={t`Import “${{ name: shortName(part.name) }}”`}
            helper={locale.count(rows.length, 'row')}
            isOn={isWanted}
            onChange={(isOn) => onAnswer({ isWanted: isOn })}
          />
        </Panel>
      )}
      {isWanted && !isRefused && <Outcome {...props} />}
      {isWanted && part.source === null && preview.columns && (
        <ColumnChoices
          table={part.table}
          columns={answers.columns ?? preview.columns}
          onChange={(columns) => onAnswer({ columns })}
        />
      )}
    </>
  );
}
