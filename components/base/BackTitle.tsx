import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, Detail } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';

/** The header of a screen that lies over the tabs. */
export function BackTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton label={t`Back`} icon="chevron-back" onPress={() => navigation.goBack()} />
      <View style={layout.fill}>
        <AppText role="heading" aria-level={1} size={subtitle ? 'xl' : 'xxl'} weight="bold" maxScale={1.1}>
          {title}
        </AppText>
        {subtitle && (
          <Detail weight="medium" maxScale={1.1}>
            {subtitle}
          </Detail>
        )}
      </View>
    </>
  );
}
