import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { layout } from '@/components/base/layout';
import type { Doubt } from '@/services/domain/doubts';
import { DOUBT_TITLES } from '@/utils/doubtText';

export function doubtLabel({ kind }: Doubt): string {
  return `Check: ${DOUBT_TITLES[kind].toLowerCase()}`;
}

/** On a row or a figure that rests on a doubt. */
export function DoubtChip({ doubt }: { doubt: Doubt }) {
  return (
    <View style={[layout.ends, layout.shrink]}>
      <Chip tone="caution" icon="help-circle" text={doubtLabel(doubt)} />
    </View>
  );
}
