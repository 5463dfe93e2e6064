import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import type { Service } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import type { Readings } from '@/domain/service-book/serviceReadings';
import { clip, dotted, shortName } from '@/utils/text';
import { serviceReadingText, visitText } from '@/wording/countdowns';

interface Props {
  service: Service;
  readings: Readings;
  style?: StyleProp<ViewStyle>;
}

/** It opens to be corrected or deleted. */
export function ServiceRow({ service, readings, style }: Props) {
  const navigation = useNavigation();
  const { listRow } = usePanelStyles();
  const { formats } = useLogbook();
  const title = shortName(service.title);
  const cost = service.cost && formats.money(exact(service.cost));
  const where = serviceReadingText(service, readings, formats);
  const detail = dotted(formats.date(service.date), where, visitText(service, readings), clip(service.note ?? '', 200));
  return (
    <Touchable
      testID="service-row"
      label={[title, cost, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Service', { id: service.id })}
      style={[listRow, layout.lines, style]}
    >
      <View style={layout.ends}>
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        {cost && (
          <AppText weight="semibold" style={layout.shrink}>
            {cost}
          </AppText>
        )}
      </View>
      <Detail>{detail}</Detail>
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: 120, maxWidth: '100%' } });
