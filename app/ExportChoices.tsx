import { Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Button } from '@/components/base/Button';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { Field } from '@/components/form/Field';
import { PreviewLine } from '@/components/form/PreviewLine';
import { useExport } from '@/hooks/useExport';
import { FIXED_TEXT_SCALE } from '@/theme';

export function ExportChoices() {
  const { subtitle, kinds, vehicles, years, summary, warning, save } = useExport();
  return (
    <ScreenFrame
      header={<BackTitle title="Export" subtitle={subtitle} />}
      body="scroll"
      footer={
        <>
          <PreviewLine testID="export-summary" text={summary} />
          <Button label="Export spreadsheet" look="primary" maxScale={FIXED_TEXT_SCALE} onPress={save} />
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
        <Field label="Year">
          <ChoiceChips label="Year" choices={years} />
        </Field>
      </Panel>
      {warning && <Detail tone="danger">{warning}</Detail>}
    </ScreenFrame>
  );
}
