import { FlatList, StyleSheet, View } from 'react-native';

import { Detail, Heading } from '@/components/base/AppText';
import { FLOATING_CLEARANCE } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { useLogbook } from '@/contexts/LogbookContext';
import type { Service } from '@/domain/log/records';
import { costOf, servicesByYear } from '@/domain/service-book/runningCosts';
import type { Readings } from '@/domain/service-book/serviceReadings';
import { space } from '@/theme';

import { ServiceRow } from './ServiceRow';

function YearHeader({ year, services }: { year: string; services: readonly Service[] }) {
  const { locale, formats } = useLogbook();
  const cost = costOf(services);
  return (
    <View testID="service-year" accessible style={[layout.ends, styles.year]}>
      <Heading>{locale.year(year)}</Heading>
      {cost !== null && (
        <Detail weight="semibold" style={layout.shrink}>
          {formats.money(cost)}
        </Detail>
      )}
    </View>
  );
}

/** Newest first, under each year and its cost. */
export function ServiceList({ readings }: { readings: Readings }) {
  const { list } = usePanelStyles();
  const years = servicesByYear(readings.services);
  return (
    <FlatList
      data={[...years].flatMap(([year, services]) => [year, ...services])}
      keyExtractor={(item) => (typeof item === 'string' ? `year ${item}` : `service ${item.id}`)}
      contentContainerStyle={[layout.body, styles.content]}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <YearHeader year={item} services={years.get(item)!} />
        ) : (
          <ServiceRow service={item} readings={readings} style={list} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_CLEARANCE },
  year: { alignItems: 'baseline', paddingRight: space.lg },
});
