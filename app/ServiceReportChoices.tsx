import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Detail, Heading } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Button } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SwitchRow } from '@/components/form/SwitchField';
import { serviceReport } from '@/components/reports/serviceReport';
import { useLogbook } from '@/contexts/LogbookContext';
import { useRecords } from '@/contexts/StoreContext';
import { useToday } from '@/contexts/TodayContext';
import { groupBy } from '@/domain/numbers/order';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import { useVehicleName } from '@/hooks/log/useVehicleName';
import { usePrint } from '@/hooks/transfer/usePrint';
import { countdownContextOf } from '@/services/store/derive';
import { FIXED_TEXT_SCALE } from '@/theme';
import { shortName } from '@/utils/text';

export function ServiceReportChoices() {
  const logbook = useLogbook();
  const context = countdownContextOf(useRecords(), logbook.vehicle, useToday());
  const countdowns = useCountdowns();
  const print = usePrint();
  const [hasCosts, setHasCosts] = useState(true);
  const [titlesLeftOut, setTitlesLeftOut] = useState<readonly string[]>([]);
  const titles = [...groupBy(context.services, ({ title }) => title.toLowerCase())];
  const onPress = () => print(serviceReport(logbook, context, countdowns, { hasCosts, titlesLeftOut }));

  return (
    <ScreenFrame
      header={<BackTitle title={t`Print report`} subtitle={useVehicleName()} />}
      body="scroll"
      footer={<Button label={t`Print report`} look="primary" maxScale={FIXED_TEXT_SCALE} onPress={onPress} />}
    >
      <Detail>{t`The print dialog can also save a PDF.`}</Detail>
      <Heading>{t({ message: 'Include', comment: 'A heading over what to put in a report.' })}</Heading>
      <Panel>
        <SwitchRow label={t`Costs`} helper={t`Notes are printed either way`} isOn={hasCosts} onChange={setHasCosts} />
      </Panel>
      <Panel>
        {titles.map(([key, services]) => (
          <SwitchRow
            key={key}
            label={shortName(services[0]!.title)}
            helper={logbook.formats.count(services.length, 'service')}
            isOn={!titlesLeftOut.includes(key)}
            onChange={(isOn) =>
              setTitlesLeftOut(isOn ? titlesLeftOut.filter((other) => other !== key) : [...titlesLeftOut, key])
            }
          />
        ))}
      </Panel>
    </ScreenFrame>
  );
}
