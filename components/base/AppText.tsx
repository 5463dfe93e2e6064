import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { EXTRA_TEXT_SCALE, typeSize, type ColorName } from '@/theme';
import { withUnitsAttached } from '@/utils/attachedUnits';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export interface AppTextProps extends TextProps {
  size?: keyof typeof typeSize | number;
  weight?: keyof typeof WEIGHTS;
  tone?: ColorName;
  /** How far the user's text size setting may enlarge it. */
  maxScale?: number;
}

/** The font size to give the platform, so that text ends up at `size` times the user's setting, up to `maxScale`. */
export function scaledFontSize(size: number, maxScale = Infinity): number {
  return size * Math.min(EXTRA_TEXT_SCALE, maxScale);
}

export function AppText(props: AppTextProps) {
  const { size = 'md', weight = 'regular', tone = 'text', maxScale, style, children, ...rest } = props;
  const { color } = useTheme();
  const fontSize = scaledFontSize(typeof size === 'number' ? size : typeSize[size], maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[{ fontSize, fontWeight: WEIGHTS[weight], color: color[tone] }, style]}
      {...rest}
    >
      {typeof children === 'string' ? withUnitsAttached(children) : children}
    </Text>
  );
}

/** The grey second line of a row, card or field. */
export function Detail(props: AppTextProps) {
  return <AppText size="sm" tone="detail" {...props} />;
}

/** Names a group of cards or rows. */
export function Heading(props: AppTextProps) {
  return <AppText role="heading" aria-level={2} weight="semibold" {...props} />;
}
