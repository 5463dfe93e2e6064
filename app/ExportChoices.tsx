import { Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { DayPicker } from '@/components/form/DayPicker';
import { Field } from '@/components/form/Field';
import { PreviewLine } from '@/components/form/PreviewLine';
import { useExport } from '@/hooks/useExport';
import { FIXED_TEXT_SCALE } from '@/theme';

export function ExportChoices() {
  const { subtitle, kinds, vehicles, period, summary, warning, canSave, save } = useExport();
  const { typed, setTyped } = period;
  return (
    <ScreenFrame
      header={<BackTitle title="Export" subtitle={subtitle} />}
      body="scroll"
      footer={
        <>
          <PreviewLine testID="export-summary" text={summary} />
          <Button
            label="Export spreadsheet"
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
          <Field label="Records">
            <ChoiceChips label="Records" choices={kinds} />
          </Field>
        )}
        <Field label="Vehicle">
          <ChoiceChips label="Vehicle" choices={vehicles} />
        </Field>
        <Field label="Dates">
          <ChoiceChips label="Dates" choices={period.choices} />
        </Field>
        {typed && (
          <>
            <Field label="First day">
              <DayPicker label="First day" value={typed.from} onChange={(from) => setTyped({ ...typed, from })} />
            </Field>
            <Field label="Last day">
              <DayPicker label="Last day" value={typed.to} onChange={(to) => setTyped({ ...typed, to })} />
            </Field>
          </>
        )}
      </Panel>
      {warning && <Detail tone="danger">{warning}</Detail>}
    </ScreenFrame>
  );
}
