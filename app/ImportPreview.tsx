import { AppText, Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { ColumnChoices } from '@/components/transfer/ColumnChoices';
import { ImportedVehicle } from '@/components/transfer/ImportedVehicle';
import { LeftOutRows } from '@/components/transfer/LeftOutRows';
import { OpenQuestions } from '@/components/transfer/OpenQuestions';
import { useImport } from '@/hooks/useImport';
import { FIXED_TEXT_SCALE } from '@/theme';
import type { ScreenProps } from '@/utils/routes';
import { clip, dotted } from '@/utils/text';

export function ImportPreview({ route: { params } }: ScreenProps<'Import'>) {
  const { file, preview, refusal, busyWith, answers, answer, canImport, carryOut } = useImport(
    params.name,
    params.text,
  );
  const shown = refusal ? undefined : preview;
  return (
    <ScreenFrame
      header={
        <BackTitle title="Import" subtitle={dotted(file && (file.source ?? 'Spreadsheet'), clip(params.name, 28))} />
      }
      body="scroll"
      undo="hidden"
      footer={
        <>
          <Busy text={busyWith} />
          <Button label="Import" look="primary" maxScale={FIXED_TEXT_SCALE} disabled={!canImport} onPress={carryOut} />
        </>
      }
    >
      {refusal && (
        <Panel role="alert" tabIndex={0}>
          <AppText weight="semibold" tone="danger">
            Can’t import this file
          </AppText>
          <AppText tone="detail">{refusal}</AppText>
          <Detail>Nothing has changed.</Detail>
        </Panel>
      )}
      {shown && <OpenQuestions preview={shown} answers={answers} onAnswer={answer} />}
      {shown?.vehicles.map((vehicle) => {
        const given = answers.vehicles?.get(vehicle.label) ?? {};
        return (
          <ImportedVehicle
            key={vehicle.label}
            preview={vehicle}
            fileUnits={shown.units}
            needsLastOdometer={shown.needsLastOdometer}
            answers={given}
            onAnswer={(more) =>
              answer({ vehicles: new Map(answers.vehicles).set(vehicle.label, { ...given, ...more }) })
            }
          />
        );
      })}
      {shown?.remarks.map((remark) => (
        <Detail key={remark}>{remark}</Detail>
      ))}
      {shown && <LeftOutRows rows={shown.leftOut} />}
      {file?.source === null && preview?.columns && (
        <ColumnChoices
          table={file.table}
          columns={answers.columns ?? preview.columns}
          onChange={(columns) => answer({ columns })}
        />
      )}
    </ScreenFrame>
  );
}
