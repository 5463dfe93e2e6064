import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { BackTitle } from '@/components/base/BackTitle';
import { Busy } from '@/components/base/Busy';
import { Button } from '@/components/base/Button';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { PreviewLine } from '@/components/form/PreviewLine';
import { JoinedVehicle } from '@/components/transfer/JoinedVehicle';
import { useStore } from '@/contexts/StoreContext';
import { changesAnything } from '@/domain/pairing/meeting';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useBackupPreview } from '@/hooks/transfer/useBackupPreview';
import { useJoin } from '@/hooks/transfer/useJoin';
import { FIXED_TEXT_SCALE } from '@/theme';
import type { ScreenProps } from '@/utils/routes';

export function AddBackupPreview({ route: { params } }: ScreenProps<'AddBackup'>) {
  const store = useStore();
  // Taken once, so that the screen stays as it is while it slides away.
  const [records] = useState(store.records);
  const { vehicles, additions, answers, answer } = useBackupPreview(params.records, records, 'mine');
  const { busyWith, run, whileBusy } = useOneAtATime();
  const join = useJoin(whileBusy);
  return (
    <ScreenFrame
      header={<BackTitle title={t`Add a backup`} />}
      body="scroll"
      undo="hidden"
      footer={
        <>
          <Busy text={busyWith} />
          {!additions && <PreviewLine testID="import-waiting" text={t`Something above needs an answer`} />}
          <Button
            label={t`Add to my log`}
            look="primary"
            maxScale={FIXED_TEXT_SCALE}
            disabled={!additions || !changesAnything(additions)}
            onPress={() => run(() => join(additions!, vehicles, params.isSaved ? 'backup' : 'copy'))}
          />
        </>
      }
    >
      {vehicles.map((one) => (
        <JoinedVehicle
          key={one.source.id}
          preview={one}
          destinations={records.vehicles}
          answers={answers.get(one.source.id) ?? {}}
          onAnswer={answer}
        />
      ))}
    </ScreenFrame>
  );
}
