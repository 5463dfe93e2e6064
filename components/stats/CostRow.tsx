import { StyleSheet, View } from 'react-native';

import { AppText, Detail } from '@/components/base/AppText';
import { FittedText } from '@/components/base/FittedText';
import { Icon, IconCircle, type IconName } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { useHasRoomForIcon } from '@/components/base/MenuRow';
import { PANEL_PADDING, usePanelStyles } from '@/components/base/Panel';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { useLogbook } from '@/contexts/LogbookContext';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { space, typeSize } from '@/theme';
import type { AmountStat, MissingFigure } from '@/wording/stats/stat';
import { titleOf } from '@/wording/stats/statCards';

import { StatButton, type StatProps } from './StatButton';
import { NeedsMore } from './StatCard';

const ICON_ROOM = 52;
const CHEVRON = 14;

/** One of the rows under Costs. */
export function CostRow({ stat, icon, ...button }: StatProps<AmountStat | MissingFigure> & { icon: IconName }) {
  const { listRow } = usePanelStyles();
  const { formats } = useLogbook();
  const hasRoomForIcon = useHasRoomForIcon();
  const width = useBodyWidth() - 2 * PANEL_PADDING - CHEVRON - space.md - (hasRoomForIcon ? ICON_ROOM : 0);
  const { id } = button;
  const picture = hasRoomForIcon && (
    <IconCircle tone="detail">
      <Icon name={icon} size={20} tone="detail" />
    </IconCircle>
  );
  if ('needs' in stat) {
    return (
      <View accessible style={[layout.row, listRow]}>
        {picture}
        <View style={layout.fill}>
          <NeedsMore id={id} missing={stat} />
        </View>
      </View>
    );
  }
  return (
    <StatButton {...button} stat={stat} style={[layout.row, listRow]}>
      {picture}
      <View style={[layout.fill, styles.lines]}>
        <View style={layout.ends}>
          <AppText size="sm" weight="semibold" style={layout.shrink}>
            {titleOf(id, formats)}
          </AppText>
          <FittedText
            testID={`stat-${id}`}
            size={typeSize.lg}
            width={width}
            tone={stat.doubt && !stat.isSameWithoutDoubts ? 'caution' : 'text'}
          >
            {stat.value}
          </FittedText>
        </View>
        <Detail tone="muted">{stat.caption}</Detail>
        {stat.doubt && <DoubtChip doubt={stat.doubt} />}
      </View>
      <Icon name={button.isOpen ? 'chevron-up' : 'chevron-down'} size={CHEVRON} tone="muted" />
    </StatButton>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 } });
