import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText, Detail, Heading } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { MenuRow } from '@/components/base/MenuRow';
import { Panel, usePanelStyles } from '@/components/base/Panel';
import { PanelList } from '@/components/base/PanelList';
import { DoubtsLine } from '@/components/doubts/DoubtsLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useServiceReadings } from '@/hooks/log/useServiceReadings';
import { useBodyWidth } from '@/hooks/shell/useBodyWidth';
import { space } from '@/theme';
import { runningCostsStat } from '@/wording/stats/runningCostsStat';
import { bringsEstimate, type StatId } from '@/wording/stats/stat';
import { describeStats } from '@/wording/stats/statCards';

import { CostRow } from './CostRow';
import { FuelList } from './FuelList';
import { STAT_PADDING, StatCard } from './StatCard';
import { StationList } from './StationList';
import { useReveal } from './useReveal';
import { WorkingPanel } from './WorkingPanel';
import { YearCard } from './YearCard';

/** Inside its padding, at the usual text size. */
const NARROWEST_CARD = 92;

type Rows = StatId[][];

const OF_TANKS: Rows = [['latest'], ['average', 'distance'], ['best', 'worst']];

/** The cards above Costs and below them. A driver with no tank but an estimate sees the figures that exist first. */
const LAYOUTS: Record<'tanksLead' | 'estimateLeads' | 'noTanks', { above: Rows; below: Rows }> = {
  tanksLead: { above: [...OF_TANKS, ['estimate']], below: [] },
  estimateLeads: { above: [['estimate'], ...OF_TANKS], below: [] },
  noTanks: {
    above: [['estimate'], ['distance']],
    below: [
      ['latest', 'average'],
      ['best', 'worst'],
    ],
  },
};
const COSTS = [
  ['spend', 'wallet-outline'],
  ['cost-per-distance', 'speedometer-outline'],
  ['yearly', 'calendar-outline'],
  ['running-costs', 'build-outline'],
] as const;

export function StatGrid() {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const readings = useServiceReadings();
  const stats = { ...describeStats(logbook), 'running-costs': runningCostsStat(logbook, readings) };
  const { panel, listRow } = usePanelStyles();
  const { scrollRef, contentRef, openedRef, onOpenedLayout, willOpen, onScroll, onLayout } = useReveal();
  const [openId, setOpenId] = useState<StatId | null>(null);
  function toggle(id: StatId) {
    willOpen();
    setOpenId((last) => (id === last ? null : id));
  }

  const fullWidth = useBodyWidth();
  const innerWidth = (cards: number) => (fullWidth - (cards - 1) * space.md) / cards - 2 * STAT_PADDING;
  // Two cards share a row unless enlarged text needs the whole width.
  const fitsTwo = innerWidth(2) >= NARROWEST_CARD * useTextScale();
  const { lifetime, estimate, estimateLeads, fillUpsToEstimate } = logbook.figures;
  const isEstimating = !lifetime && (estimate !== null || fillUpsToEstimate !== null);
  const { above, below } = LAYOUTS[isEstimating ? 'noTanks' : estimateLeads ? 'estimateLeads' : 'tanksLead'];

  const open = openId && stats[openId];
  const workingUnder = (ids: readonly StatId[], style: ViewStyle) =>
    open &&
    !('needs' in open) &&
    ids.includes(openId) && (
      <View key={openId} ref={openedRef} onLayout={onOpenedLayout}>
        <WorkingPanel stat={open} style={style} />
      </View>
    );

  const cards = (rows: Rows) =>
    (fitsTwo ? rows : rows.flat().map((id) => [id]))
      .filter(([id]) => stats[id!])
      .map((row) => (
        <Fragment key={row[0]}>
          <View style={styles.row}>
            {row.map((id) => (
              <StatCard
                key={id}
                id={id}
                stat={stats[id]!}
                width={innerWidth(row.length)}
                isOpen={id === openId}
                onToggle={toggle}
              />
            ))}
          </View>
          {workingUnder(row, panel)}
        </Fragment>
      ));

  return (
    <ScrollView ref={scrollRef} tabIndex={0} scrollEventThrottle={50} onScroll={onScroll} onLayout={onLayout}>
      <View ref={contentRef} collapsable={false} style={layout.body}>
        <DoubtsLine testID="stats-doubts" />
        {logbook.history.fillUps.length === 0 && (
          <Panel>
            <AppText>{t`Your economy and costs appear here after two full tanks.`}</AppText>
            <Button
              label={t`Log your first fill-up`}
              look="primary"
              onPress={() => navigation.navigate('FillUp', {})}
            />
          </Panel>
        )}
        <Heading>{t`Economy`}</Heading>
        {isEstimating && fillUpsToEstimate && (
          <Panel testID="estimate-ahead" accessible style={layout.lines}>
            <AppText weight="semibold" tone="accent">
              {bringsEstimate(fillUpsToEstimate, logbook)}
            </AppText>
            <Detail>{t`It needs no full tank, only the odometer and the fuel that you buy.`}</Detail>
          </Panel>
        )}
        {cards(above)}
        <Heading>{t`Costs`}</Heading>
        <PanelList>
          {COSTS.filter(([id]) => stats[id]).map(([id, icon]) => (
            <Fragment key={id}>
              <CostRow id={id} icon={icon} stat={stats[id]!} isOpen={id === openId} onToggle={toggle} />
              {workingUnder([id], listRow)}
            </Fragment>
          ))}
          <MenuRow
            title={t`Add a cost`}
            detail={t`Parking, tolls, insurance or a repair`}
            icon={<Icon name="add" size={20} />}
            style={listRow}
            onPress={() => navigation.navigate('Service', {})}
          />
        </PanelList>
        {below.length > 0 && <Heading>{t`From full tanks`}</Heading>}
        {cards(below)}
        <FuelList />
        <YearCard />
        <StationList />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md } });
