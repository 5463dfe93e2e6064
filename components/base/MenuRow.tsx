import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/contexts/TextScaleContext';

import { AppText, Detail } from './AppText';
import { IconCircle } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  detail?: string;
  icon: ReactNode;
  isDangerous?: boolean;
  trailing?: ReactNode;
  /** The title, unless given. */
  label?: string;
}

/** With very large text, a row needs the width more than it needs its picture. */
export function useHasRoomForIcon(): boolean {
  return useTextScale() < 1.6;
}

export function MenuRow({ title, detail, icon, isDangerous, trailing, label, style, ...rest }: Props) {
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Touchable label={label ?? title} accessibilityHint={detail} style={[style, layout.row]} {...rest}>
      {hasRoomForIcon && <IconCircle tone={isDangerous ? 'danger' : 'accent'}>{icon}</IconCircle>}
      <View style={[layout.fill, layout.lines]}>
        <AppText weight="semibold" tone={isDangerous ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail && <Detail>{detail}</Detail>}
      </View>
      {trailing}
    </Touchable>
  );
}
