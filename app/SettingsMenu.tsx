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
import { useDataActions } from '@/hooks/useDataActions';
import { APPS_UNDERSTOOD } from '@/utils/labels';

export function SettingsMenu() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { vehicles, fillUps, services, lastBackupDate } = useRecords();
  const { busyWith, saveBackup, restoreBackup, importFile, deleteAll } = useDataActions();
  const isBusy = busyWith !== null;
  const row = { disabled: isBusy, style: usePanelStyles().listRow };
  const lastBackup = lastBackupDate ? `Last made ${locale.date(lastBackupDate)}` : 'None made on this device yet';
  return (
    <ScreenFrame header={<BackTitle title="Settings" />} body="scroll" footer={busyWith && <Busy text={busyWith} />}>
      <Heading>Backup</Heading>
      <PanelList>
        <MenuRow
          {...row}
          title="Save backup"
          detail={vehicles.length > 0 ? lastBackup : 'Nothing to save yet'}
          icon={<Icon name="share-outline" />}
          disabled={isBusy || vehicles.length === 0}
          onPress={saveBackup}
        />
        <MenuRow
          {...row}
          title="Restore backup"
          detail="Adds a saved file to your log, or replaces it"
          icon={<Icon name="download-outline" />}
          onPress={restoreBackup}
        />
        <MenuRow
          {...row}
          title="Earlier copies"
          detail="Kept on this device as your log changes"
          icon={<Icon name="time-outline" />}
          onPress={() => navigation.navigate('Copies')}
        />
      </PanelList>
      <Heading>Other apps and spreadsheets</Heading>
      <PanelList>
        <MenuRow
          {...row}
          title="Import a file"
          detail={`A spreadsheet, or an export from ${APPS_UNDERSTOOD}`}
          icon={<Icon name="enter-outline" />}
          onPress={importFile}
        />
        <MenuRow
          {...row}
          title="Export spreadsheet"
          detail="Fill-ups or services, as a CSV file"
          icon={<Icon name="grid-outline" />}
          disabled={isBusy || fillUps.length + services.length === 0}
          onPress={() => navigation.navigate('Export')}
        />
      </PanelList>
      <Heading>Privacy</Heading>
      <Panel>
        <Detail>
          Your log is stored on this device, with up to ten earlier copies of it until you delete all data. Fuel Log
          sends nothing anywhere, has no account and never uses your location. A backup or export goes only where you
          send it, and is not encrypted.
        </Detail>
        <Detail>
          On iOS, the phone’s own backup may include the app’s data. On Android, a direct transfer to a new phone does.
        </Detail>
      </Panel>
      <Heading>About</Heading>
      <Panel>
        <Detail>Fuel Log {appConfig.expo.version}</Detail>
        <Detail>
          Economy is measured from one full tank to the next. Press any figure on Stats to see how it is worked out.
        </Detail>
      </Panel>
      <PanelList>
        <MenuRow
          {...row}
          title="Delete all data"
          detail="Every vehicle, fill-up, reminder and earlier copy"
          icon={<Icon name="trash-outline" tone="danger" />}
          isDangerous
          onPress={deleteAll}
        />
      </PanelList>
    </ScreenFrame>
  );
}
