import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import appConfig from '@/app.json';
import { Detail, Heading } from '@/components/base/AppText';
import { BackTitle } from '@/components/base/BackTitle';
import { Busy } from '@/components/base/Busy';
import { Icon } from '@/components/base/Icon';
import { MenuRow } from '@/components/base/MenuRow';
import { Panel, usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useLocale } from '@/contexts/LocaleContext';
import { useRecords } from '@/contexts/StoreContext';
import { useInstall } from '@/hooks/shell/useInstall';
import { useDataActions } from '@/hooks/transfer/useDataActions';
import { importableFiles } from '@/wording/labels';

export function SettingsMenu() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { vehicles, fillUps, services, lastBackupDate } = useRecords();
  const { busyWith, saveBackup, restoreBackup, importFile, deleteAll } = useDataActions();
  const install = useInstall();
  const isBusy = busyWith !== null;
  const row = { disabled: isBusy, style: usePanelStyles().listRow };
  const lastBackup = lastBackupDate
    ? t`Last backup: ${{ date: locale.date(lastBackupDate) }}`
    : t`No backup from this device yet`;
  return (
    <ScreenFrame header={<BackTitle title={t`Settings`} />} body="scroll" footer={busyWith && <Busy text={busyWith} />}>
      {install && (
        <PanelList>
          <MenuRow
            {...row}
            title={t`Install`}
            detail={install.why}
            icon={<Icon name="phone-portrait-outline" />}
            onPress={install.start}
          />
        </PanelList>
      )}
      <Heading>{t`Backup`}</Heading>
      <PanelList>
        <MenuRow
          {...row}
          title={t`Save backup`}
          detail={vehicles.length > 0 ? lastBackup : t`Nothing to save yet`}
          icon={<Icon name="share-outline" />}
          disabled={isBusy || vehicles.length === 0}
          onPress={saveBackup}
        />
        <MenuRow
          {...row}
          title={t`Restore backup`}
          detail={t`Adds a saved file to your log, or replaces it`}
          icon={<Icon name="download-outline" />}
          onPress={restoreBackup}
        />
        <MenuRow
          {...row}
          title={t`Earlier copies`}
          detail={t`Kept on this device as your log changes`}
          icon={<Icon name="time-outline" />}
          onPress={() => navigation.navigate('Copies')}
        />
      </PanelList>
      <Heading>{t`Other apps and spreadsheets`}</Heading>
      <PanelList>
        <MenuRow
          {...row}
          title={t`Import a file`}
          detail={importableFiles()}
          icon={<Icon name="enter-outline" />}
          onPress={importFile}
        />
        <MenuRow
          {...row}
          title={t`Export spreadsheet`}
          detail={t`Fill-ups or services, as a CSV file`}
          icon={<Icon name="grid-outline" />}
          disabled={isBusy || fillUps.length + services.length === 0}
          onPress={() => navigation.navigate('Export')}
        />
      </PanelList>
      <Heading>{t`Privacy`}</Heading>
      <Panel>
        <Detail>{t`Your log is stored on this device, with up to ten earlier copies of it until you delete all data. Fuel Log sends nothing anywhere, has no account and never uses your location. A backup or export goes only where you send it, and is not encrypted.`}</Detail>
        <Detail>{t`On iOS, the phone’s own backup may include the app’s data. On Android, a direct transfer to a new phone does.`}</Detail>
      </Panel>
      <Heading>{t({ message: 'About', comment: 'The heading of the section about this app.' })}</Heading>
      <Panel>
        <Detail>{`${appConfig.expo.name} ${appConfig.expo.version}`}</Detail>
        <Detail>{t`Economy is measured from one full tank to the next. Tap any figure on Stats to see how it is calculated.`}</Detail>
      </Panel>
      <PanelList>
        <MenuRow
          {...row}
          title={t`Delete all data`}
          detail={t`Every vehicle, fill-up, reminder and earlier copy`}
          icon={<Icon name="trash-outline" tone="danger" />}
          isDangerous
          onPress={deleteAll}
        />
      </PanelList>
    </ScreenFrame>
  );
}
