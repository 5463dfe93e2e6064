import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Detail } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { Stepper } from '@/components/base/Stepper';
import { DoubtCard } from '@/components/doubts/DoubtCard';
import { WidespreadCard } from '@/components/doubts/WidespreadCard';
import { useLogbook } from '@/contexts/LogbookContext';
import { useVehicleName } from '@/hooks/log/useVehicleName';

/** Leads through the fill-ups in doubt, oldest first. What is wrong with most of them is asked once, before that. */
export function DoubtsReview() {
  const navigation = useNavigation();
  const { doubts, formats } = useLogbook();
  const [wanted, setIndex] = useState(0);
  const [isOneByOne, setOneByOne] = useState(false);
  const all = [...doubts.byFillUp.values()];
  const index = Math.min(wanted, all.length - 1);
  const header = <BackTitle title={t`Fill-ups to check`} subtitle={useVehicleName()} />;

  if (all.length === 0) {
    return (
      <ScreenFrame header={header} body="fixed">
        <EmptyState
          icon="checkmark-circle-outline"
          title={t`Nothing left to check`}
          text={t`All your fill-ups look right.`}
          action={{
            label: t({ message: 'Done', comment: 'A button that closes a screen.' }),
            onPress: () => navigation.goBack(),
          }}
        />
      </ScreenFrame>
    );
  }
  if (doubts.widespread[0] && !isOneByOne) {
    return (
      <ScreenFrame header={header} body="scroll">
        <WidespreadCard widespread={doubts.widespread[0]} onOneByOne={() => setOneByOne(true)} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame header={header} body="scroll">
      {all.length > 1 && (
        <Stepper noun="fillUp" index={index} count={all.length} onChange={setIndex}>
          <Detail weight="semibold" style={layout.centredText}>
            {t`${{ position: formats.integer(index + 1) }} of ${{ total: formats.integer(all.length) }}`}
          </Detail>
        </Stepper>
      )}
      <DoubtCard doubts={all[index]!} />
    </ScreenFrame>
  );
}
