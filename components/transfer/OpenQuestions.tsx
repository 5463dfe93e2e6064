import { msg, t } from '@lingui/core/macro';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { Segments } from '@/components/base/Segments';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/contexts/LocaleContext';
import { PLACES } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import type { Answers } from '@/services/transfer/import/answers';
import type { PartPreview } from '@/services/transfer/import/importFile';
import { translated } from '@/utils/translated';
import { UNIT_LABELS } from '@/utils/unitLabels';
import { labelled } from '@/wording/labels';

const ORDER_LABELS = translated({ dayFirst: msg`Day first`, monthFirst: msg`Month first`, yearFirst: msg`Year first` });

interface Props {
  preview: PartPreview;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

/** What the file leaves unclear, and nothing else. */
export function OpenQuestions({ preview: { unclear, units }, answers, onAnswer }: Props) {
  const locale = useLocale();
  const { date, decimalSeparator } = unclear;
  const asksDistance = units && units.distanceUnits.length > 1;
  const asksVolume = units && units.volumeUnits.length > 1;
  if (!date && !decimalSeparator && !asksDistance && !asksVolume) return null;
  return (
    <Panel>
      {date && (
        <Field label={t`Which day is ${{ cell: date.cell }}?`}>
          <ChoiceChips
            label={t`Date order`}
            choices={date.days.map(({ order, day }) => ({
              label: labelled(ORDER_LABELS[order], locale.date(day)),
              isChosen: order === answers.dateOrder,
              onPress: () => onAnswer({ dateOrder: order }),
            }))}
          />
        </Field>
      )}
      {decimalSeparator && (
        <Field label={t`How much is ${{ cell: decimalSeparator.cell }}?`}>
          <ChoiceChips
            label={t`Decimal separator`}
            choices={decimalSeparator.amounts.map(({ separator, amount }) => ({
              label: locale.typed(ratioOf(amount), PLACES),
              isChosen: separator === answers.decimalSeparator,
              onPress: () => onAnswer({ decimalSeparator: separator }),
            }))}
          />
        </Field>
      )}
      {asksDistance && (
        <Field label={t`The file’s distances are in`}>
          <Segments
            label={t`Distance unit`}
            options={units.distanceUnits}
            labels={UNIT_LABELS}
            value={units.distanceUnit}
            onChange={(distanceUnit) => onAnswer({ distanceUnit })}
          />
        </Field>
      )}
      {asksVolume && (
        <Field label={t`The file’s volumes are in`}>
          <Segments
            label={t`Volume unit`}
            options={units.volumeUnits}
            labels={UNIT_LABELS}
            value={units.volumeUnit}
            onChange={(volumeUnit) => onAnswer({ volumeUnit })}
          />
        </Field>
      )}
    </Panel>
  );
}
