import { t } from '@lingui/core/macro';

import { Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { DayPicker } from '@/components/form/DayPicker';
import { Field } from '@/components/form/Field';
import { PreviewLine } from '@/components/form/PreviewLine';
import { useExport } from '@/hooks/transfer/useExport';
import { FIXED_TEXT_SCALE } from '@/theme';

export function ExportChoices() {
  const { subtitle, kinds, vehicles, period, summary, warning, canSave, save } = useExport();
  const { typed, setTyped } = period;
  return (
    <ScreenFrame
      header={<BackTitle title={t({ message: 'Export', comment: 'A verb, on a button.' })} subtitle={subtitle} />}
      body="scroll"
      footer={
        <>
          <PreviewLine testID="export-summary" text={summary} />
          <Button
            label={t`Export spreadsheet`}
            look="primary"
            maxScale={FIXED_TEXT_SCALE}
            disabled={!canSave}
            onPress={save}
          />
        </>
      }
    >
      <Panel>
        {kinds.length > 1 && (
          <Field label={t({ message: 'Records', comment: 'A noun: which kind of entries to export.' })}>
            <ChoiceChips label={t`Records`} choices={kinds} />
          </Field>
        )}
        <Field label={t`Vehicle`}>
          <ChoiceChips label={t`Vehicle`} choices={vehicles} />
        </Field>
        <Field label={t({ message: 'Dates', comment: 'Which period to export.' })}>
          <ChoiceChips label={t`Dates`} choices={period.choices} />
        </Field>
        {typed && (
          <>
            <Field label={t`First day`}>
              <DayPicker label={t`First day`} value={typed.from} onChange={(from) => setTyped({ ...typed, from })} />
            </Field>
            <Field label={t`Last day`}>
              <DayPicker label={t`Last day`} value={typed.to} onChange={(to) => setTyped({ ...typed, to })} />
            </Field>
          </>
        )}
      </Panel>
      {warning && <Detail tone="danger">{warning}</Detail>}
    </ScreenFrame>
  );
}
