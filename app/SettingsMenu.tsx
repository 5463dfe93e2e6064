import { ActivityIndicator } from 'react-native';

import appConfig from '@/app.json';
import { Announced } from '@/components/base/Announced';
import { AppText, Detail } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { MenuRow } from '@/components/base/MenuRow';
import { Panel, panelStyles } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useDataActions } from '@/hooks/useDataActions';
import { color } from '@/theme';

export function SettingsMenu() {
  const { busyWith, saveBackup, restoreBackup, deleteAll } = useDataActions();
  const row = { disabled: busyWith !== null, style: panelStyles.panel };
  return (
    <ScreenFrame title="Settings" body="scroll">
      {busyWith && (
        <Announced message={busyWith} style={layout.row}>
          <ActivityIndicator aria-hidden color={color.accent} />
          <AppText weight="semibold" style={layout.fill}>
            {busyWith}
          </AppText>
        </Announced>
      )}
      <MenuRow
        title="Save backup"
        detail="Everything, in one file to keep or move to a new phone"
        icon={<Icon name="share-outline" />}
        onPress={saveBackup}
        {...row}
      />
      <MenuRow
        title="Restore backup"
        detail="Replaces what is here with a saved file"
        icon={<Icon name="download-outline" />}
        onPress={restoreBackup}
        {...row}
      />
      <MenuRow
        title="Delete all data"
        detail="Every vehicle, fill-up and reminder"
        icon={<Icon name="trash-outline" tone="danger" />}
        isDangerous
        onPress={deleteAll}
        {...row}
      />
      <Panel>
        <AppText role="heading" aria-level={2} weight="semibold">
          Privacy
        </AppText>
        <Detail>
          Your log is stored on this device. Fuel Log sends nothing anywhere, has no account and never uses your
          location. A backup file goes only where you send it, and is not encrypted.
        </Detail>
        <Detail>On iOS, the phone’s own backup may include the app’s data.</Detail>
      </Panel>
      <Panel>
        <AppText role="heading" aria-level={2} weight="semibold">
          About
        </AppText>
        <Detail>Fuel Log {appConfig.expo.version}</Detail>
        <Detail>
          Economy is measured from one full tank to the next. Press any card on Stats to see how it is worked out.
        </Detail>
      </Panel>
    </ScreenFrame>
  );
}
