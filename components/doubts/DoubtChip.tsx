import { msg } from '@lingui/core/macro';
import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { layout } from '@/components/base/layout';
import type { Doubt } from '@/services/domain/doubts';
import { translated } from '@/utils/translated';

const LABELS: Record<Doubt['kind'], string> = translated({
  jump: msg`Check: odometer jump`,
  duplicate: msg`Check: possible duplicate`,
  longGap: msg`Check: long gap`,
  impossibleTank: msg`Check: impossible tank`,
  unusualTank: msg`Check: unusual tank`,
  impossiblePrice: msg`Check: impossible price`,
  unusualPrice: msg`Check: unusual price`,
});

export function doubtLabel({ kind }: Doubt): string {
  return LABELS[kind];
}

/** On a row or a figure that rests on a doubt. */
export function DoubtChip({ doubt }: { doubt: Doubt }) {
  return (
    <View style={[layout.ends, layout.shrink]}>
      <Chip tone="caution" icon="help-circle" text={doubtLabel(doubt)} />
    </View>
  );
}
