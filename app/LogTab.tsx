import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { FloatingAddButton } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { Prompt } from '@/components/base/Prompt';
import { UnitChip } from '@/components/economy/UnitChip';
import { FillUpList } from '@/components/fill-ups/FillUpList';
import { useLogbook } from '@/contexts/LogbookContext';
import { FIXED_TEXT_SCALE, space } from '@/theme';

export function LogTab() {
  const navigation = useNavigation();
  const { figures, formats } = useLogbook();
  return (
    <>
      {figures.totals ? (
        <>
          <View style={[layout.ends, styles.toolbar]}>
            <Detail weight="medium" maxScale={FIXED_TEXT_SCALE}>
              {formats.count(figures.totals.fillUpCount, 'fill-up')}
            </Detail>
            <UnitChip />
          </View>
          <FillUpList />
        </>
      ) : (
        <Prompt
          icon="water-outline"
          title="No fill-ups yet"
          text="Fill the tank to the top and tap +. Your economy appears at the next full tank."
        />
      )}
      <FloatingAddButton label="Add fill-up" onPress={() => navigation.navigate('FillUp', {})} />
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingLeft: space.xl, paddingRight: space.lg } });
