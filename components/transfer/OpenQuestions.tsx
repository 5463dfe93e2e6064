import { msg, t } from '@lingui/core/macro';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { Segments } from '@/components/base/Segments';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/contexts/LocaleContext';
import { PLACES } from '@/services/domain/decimal';
import { ratioOf } from '@/services/domain/ratio';
import type { Answers, PartPreview } from '@/services/transfer/import/previewPart';
import { labelled, UNIT_LABELS } from '@/utils/labels';
import { translated } from '@/utils/translated';

const ORDER_LABELS = translated({ dayFirst: msg`Day first`, monthFirst: msg`Month first`, yearFirst: msg`Year first` });

interface Props {
  preview: PartPreview;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

/** What the file leaves open, and nothing else. */
export function OpenQuestions({ preview: { open, units }, answers, onAnswer }: Props) {
  const locale = useLocale();
  const { date, decimalMark } = open;
  const asksDistance = units && units.distanceUnits.length > 1;
  const asksVolume = units && units.volumeUnits.length > 1;
  if (!date && !decimalMark && !asksDistance && !asksVolume) return null;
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
      {decimalMark && (
        <Field label={t`How much is ${{ cell: decimalMark.cell }}?`}>
          <ChoiceChips
            label={t`Decimal mark`}
            choices={decimalMark.amounts.map(({ mark, amount }) => ({
              label: locale.typed(ratioOf(amount), PLACES),
              isChosen: mark === answers.decimalMark,
              onPress: () => onAnswer({ decimalMark: mark }),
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
