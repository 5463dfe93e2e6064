import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, Detail, Heading } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { layout } from '@/components/base/layout';
import { usePanelStyles } from '@/components/base/Panel';
import { Touchable } from '@/components/base/Touchable';
import { useLogbook } from '@/contexts/LogbookContext';
import { stationFigures, type StationFigures } from '@/domain/figures/fuels';
import { namesOf } from '@/services/store/derive';
import { shortName } from '@/utils/text';
import { lastPaidText } from '@/wording/stats/fuels';

import { ShortList } from './ShortList';

function StationRow({ station: { key, name, fillUps, spend, lastPriced } }: { station: StationFigures }) {
  const navigation = useNavigation();
  const { formats } = useLogbook();
  const [title, count] = [shortName(name), formats.count(fillUps.length, 'fill-up')];
  const [money, lastPaid] = [
    spend === null ? t`No prices` : formats.money(spend),
    lastPriced && lastPaidText(lastPriced, formats),
  ];
  return (
    <Touchable
      testID="station-row"
      label={[title, money, count, lastPaid].filter(Boolean).join(', ')}
      accessibilityHint={t`Rename`}
      onPress={() => navigation.navigate('Rename', { field: 'station', key })}
      style={[layout.row, usePanelStyles().listRow]}
    >
      <View style={layout.fill}>
        <View style={layout.ends}>
          <AppText weight="semibold" style={layout.shrink}>
            {title}
          </AppText>
          <AppText weight="semibold" style={layout.end}>
            {money}
          </AppText>
        </View>
        <Detail>{count}</Detail>
        {lastPaid && <Detail tone="muted">{lastPaid}</Detail>}
      </View>
      <Icon name="create-outline" size={16} tone="muted" />
    </Touchable>
  );
}

/** Out of sight until the vehicle has two stations. */
export function StationList() {
  const { history } = useLogbook();
  if (namesOf(history, 'station').length < 2) return null;
  return (
    <>
      <Heading>{t`Stations`}</Heading>
      <ShortList items={stationFigures(history)}>
        {(station) => <StationRow key={station.key} station={station} />}
      </ShortList>
    </>
  );
}
