import { t } from '@lingui/core/macro';

import { Announced } from '@/components/base/Announced';
import { AppText, Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { usePanelStyles } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { PreviewLine } from '@/components/form/PreviewLine';
import { ImportedPart } from '@/components/transfer/ImportedPart';
import { useImport } from '@/hooks/transfer/useImport';
import { FIXED_TEXT_SCALE } from '@/theme';
import type { ScreenProps } from '@/utils/routes';
import { clip, dotted } from '@/utils/text';
import { labelled } from '@/wording/labels';

export function ImportPreview({ route: { params } }: ScreenProps<'Import'>) {
  const { file, preview, refusal, busyWith, progress, answers, answer, canImport, carryOut } = useImport(
    params.name,
    params.texts,
  );
  const { panel } = usePanelStyles();
  return (
    <ScreenFrame
      header={
        <BackTitle
          title={t({ message: 'Import', comment: 'A verb, on a button.' })}
          subtitle={dotted(file && (file[0]!.source ?? t`Spreadsheet`), clip(params.name, 28))}
        />
      }
      body="scroll"
      undo="hidden"
      footer={
        <>
          <Busy text={busyWith} progress={progress} />
          {preview && !preview.additions && !refusal && (
            <PreviewLine testID="import-waiting" text={t`Something above needs an answer`} />
          )}
          <Button
            label={t`Import`}
            look="primary"
            maxScale={FIXED_TEXT_SCALE}
            disabled={!canImport}
            onPress={carryOut}
          />
        </>
      }
    >
      {refusal && (
        <Announced message={labelled(t`Can’t import this file`, refusal)} tabIndex={0} style={panel}>
          <AppText weight="semibold" tone="danger">{t`Can’t import this file`}</AppText>
          <AppText tone="detail">{refusal}</AppText>
          <Detail>{t`Nothing has changed.`}</Detail>
        </Announced>
      )}
      {preview?.parts.map((one, i) => (
        <ImportedPart
          key={i}
          part={file![i]!}
          preview={one}
          isAlone={file!.length === 1}
          isRefused={!!refusal}
          answers={answers[i] ?? {}}
          onAnswer={(more) => answer(i, more)}
        />
      ))}
    </ScreenFrame>
  );
}
