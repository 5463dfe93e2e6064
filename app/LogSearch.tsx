import { t } from '@lingui/core/macro';

import { BackTitle } from '@/components/base/BackTitle';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SearchResults } from '@/components/fill-ups/SearchResults';
import { useVehicleName } from '@/hooks/log/useVehicleName';

export function LogSearch() {
  return (
    <ScreenFrame header={<BackTitle title={t`Search`} subtitle={useVehicleName()} />} body="fixed">
      <SearchResults />
    </ScreenFrame>
  );
}
