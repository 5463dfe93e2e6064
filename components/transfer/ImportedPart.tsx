import { t } from '@lingui/core/macro';

import { Detail } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { SwitchRow } from '@/components/form/SwitchField';
import { useLocale } from '@/contexts/LocaleContext';
import type { Answers } from '@/services/transfer/import/answers';
import type { PartPreview } from '@/services/transfer/import/importFile';
import { rowsIn, type Part } from '@/services/transfer/import/tables/readParts';
import { dotted, shortName } from '@/utils/text';
import { columnName, WHY_OFF } from '@/wording/import/columns';
import { remarkText } from '@/wording/import/findings';
import { labelled, listed } from '@/wording/labels';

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
  const table = part.source === null ? part.table : part.logFile.table;
  const namesOf = (indexes: readonly number[]) => listed(indexes.map((index) => columnName(table, index)));
  const isWanted = answers.isWanted ?? preview.isWanted;
  return (
    <>
      {(!isAlone || preview.whyOff) && (
        <Panel>
          <SwitchRow
            label={t`Import “${{ name: shortName(part.name) }}”`}
            helper={dotted(locale.count(rowsIn(part), 'row'), preview.whyOff && WHY_OFF[preview.whyOff])}
            isOn={isWanted}
            onChange={(isOn) => onAnswer({ isWanted: isOn })}
          />
        </Panel>
      )}
      {isWanted && !isRefused && <Outcome {...props} />}
      {preview.noted.length > 0 && <Detail>{labelled(t`Added to the notes`, namesOf(preview.noted))}</Detail>}
      {preview.unused.length > 0 && <Detail>{labelled(t`Not used`, namesOf(preview.unused))}</Detail>}
      {isWanted && part.source === null && preview.columns && (
        <ColumnChoices
          table={part.table}
          noted={preview.noted}
          columns={answers.columns ?? preview.columns}
          onChange={(columns) => onAnswer({ columns })}
        />
      )}
    </>
  );
}
