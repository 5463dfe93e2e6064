import { scaledFontSize } from '@/components/base/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, space, TARGET, typeSize } from '@/theme';

import type { DayPickerProps } from './DayPicker';

export function DayPicker({ label, value, max, onChange, inputRef }: DayPickerProps) {
  const { color, scheme } = useTheme();
  return (
    <input
      ref={inputRef}
      type="date"
      aria-label={label}
      value={value}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...style, borderColor: color.inputBorder, color: color.text, colorScheme: scheme }}
    />
  );
}

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: TARGET + 2,
  padding: `0 ${space.md}px`,
  border: '1px solid',
  borderRadius: radius.input,
  background: 'none',
  font: `${scaledFontSize(typeSize.lg, 1.7)}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
} as const;
