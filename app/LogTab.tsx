import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FloatingAddButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { FillUpList } from '@/components/fill-ups/FillUpList';
import { LogLines } from '@/components/fill-ups/LogLines';
import { LogSummary } from '@/components/fill-ups/LogSummary';
import { useLogbook } from '@/contexts/LogbookContext';
import { useTabsAhead } from '@/hooks/shell/useTabsAhead';
import { space } from '@/theme';

/** By itself, so that its watch on the focus renders nothing else. */
function TabsAhead() {
  useTabsAhead();
  return null;
}

export function LogTab() {
  const navigation = useNavigation();
  const { history } = useLogbook();
  return (
    <>
      {history.fillUps.length > 0 ? (
        <>
          <LogSummary />
          <FillUpList />
        </>
      ) : (
        <>
          <View style={styles.lines}>
            <LogLines />
          </View>
          <EmptyState
            icon="water-outline"
            title={t`No fill-ups yet`}
            text={t`Fill the tank to the top and tap +. Your economy appears at the next full tank.`}
          />
        </>
      )}
      <TabsAhead />
      <FloatingAddButton label={t`Add fill-up`} onPress={() => navigation.navigate('FillUp', {})} />
    </>
  );
}

const styles = StyleSheet.create({ lines: { paddingHorizontal: space.lg } });
