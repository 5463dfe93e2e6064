import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { layout } from '@/components/base/layout';
import type { Doubt } from '@/domain/doubts/doubts';
import { doubtLabel } from '@/wording/doubts';

/** On a row or a figure that rests on a doubt. */
export function DoubtChip({ doubt }: { doubt: Doubt }) {
  return (
    <View style={[layout.ends, layout.shrink]}>
      <Chip tone="caution" icon="help-circle" text={doubtLabel(doubt)} />
    </View>
  );
}
