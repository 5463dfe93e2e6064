import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { Touchable } from '@/components/base/Touchable';
import { useLocale } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/contexts/TodayContext';
import type { Day } from '@/domain/numbers/days';
import { TARGET } from '@/theme';
import { dayOf, momentOn } from '@/utils/clock';

import { useInputStyles } from './Field';

/** Days are `YYYY-MM-DD`. `value` is empty until a day is chosen, and in a browser while one is half typed. */
export interface DayPickerProps {
  label: string;
  value: string;
  max?: string;
  onChange(day: string): void;
  /** Lets the form bring an invalid date into view. A phone's picker offers no invalid date. */
  inputRef?(input: unknown): void;
}

export function DayPicker({ label, value, max, onChange }: DayPickerProps) {
  const locale = useLocale();
  const { color, scheme } = useTheme();
  const today = useToday();
  const inputStyles = useInputStyles();
  const picker = {
    mode: 'date',
    value: momentOn((value || today) as Day),
    maximumDate: max ? momentOn(max as Day) : undefined,
    onValueChange: (_event: unknown, moment: Date) => onChange(dayOf(moment)),
  } as const;

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={color.accent}
        themeVariant={scheme}
        locale={`${locale.language}@calendar=gregorian`}
        style={styles.compact}
      />
    );
  }
  const text = value ? locale.date(value as Day) : t`Choose a date`;
  function open() {
    Keyboard.dismiss();
    // The picker of iOS cannot be blank, so it appears once there is a day to start from.
    if (Platform.OS === 'ios') onChange(today);
    else DateTimePickerAndroid.open(picker);
  }
  return (
    <Touchable label={label} aria-valuetext={text} onPress={open} style={inputStyles.box}>
      <AppText size="lg" style={layout.fill}>
        {text}
      </AppText>
      <Icon name="calendar-outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start', minHeight: TARGET } });
