import { msg, t } from '@lingui/core/macro';

import { Detail, Heading } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Busy } from '@/components/base/Busy';
import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useLocale } from '@/contexts/LocaleContext';
import { useCopyList } from '@/hooks/recovery/useCopyList';
import { dayOf } from '@/utils/clock';
import { dotted, sentences, shortName } from '@/utils/text';
import { translated } from '@/utils/translated';
import { explainFailure } from '@/wording/failures';

const REASONS = translated({
  changes: msg`After that day’s changes`,
  opening: msg`When the app was opened`,
  import: msg`Before a file was added`,
  replace: msg`Before your data was replaced`,
});

export function EarlierCopies() {
  const locale = useLocale();
  const { listed, busyWith, restore, save } = useCopyList();
  const row = { disabled: busyWith !== null, style: usePanelStyles().listRow };
  return (
    <ScreenFrame
      header={
        <BackTitle
          title={t({ message: 'Earlier copies', comment: 'Automatic copies of the log, kept on the device.' })}
        />
      }
      body="scroll"
      footer={busyWith && <Busy text={busyWith} />}
    >
      <Detail>{t`Fuel Log keeps up to ten copies of your log on this device, for 30 days. They are lost with the device, so save a backup too.`}</Detail>
      {listed?.failure ? (
        <Detail tone="danger">{sentences(t`The last copy could not be made.`, explainFailure(listed.failure))}</Detail>
      ) : null}
      {listed?.copies.length === 0 && (
        <Detail weight="semibold">{t`No copies yet. One is made whenever your log changes.`}</Detail>
      )}
      {!!listed?.copies.length && (
        <PanelList>
          {listed.copies.map((copy) => {
            const title = locale.moment(new Date(copy.time));
            const detail = dotted(
              REASONS[copy.reason],
              copy.vehicleNames.map(shortName).join(', '),
              locale.count(copy.fillUps, 'fill-up'),
            );
            return (
              <MenuRow
                {...row}
                key={copy.name}
                testID="earlier-copy"
                title={title}
                label={`${title}, ${detail}`}
                detail={detail}
                icon={<Icon name="time-outline" />}
                onPress={() => restore(copy)}
              />
            );
          })}
        </PanelList>
      )}
      {!!listed?.setAside.length && (
        <>
          <Heading>{t`Damaged files`}</Heading>
          <PanelList>
            {listed.setAside.map((file) => (
              <MenuRow
                {...row}
                key={file.name}
                title={t`Save the damaged file`}
                detail={t`Set aside on ${{ date: locale.date(dayOf(new Date(file.time))) }}`}
                icon={<Icon name="share-outline" />}
                onPress={() => save(file)}
              />
            ))}
          </PanelList>
        </>
      )}
    </ScreenFrame>
  );
}
