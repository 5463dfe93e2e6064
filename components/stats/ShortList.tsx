import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { PanelList } from '@/components/base/PanelList';

const AT_FIRST = 5;
const AT_A_TIME = 20;

/** The first few rows of a list that a long log can make long. */
export function ShortList<Item>({ items, children }: { items: readonly Item[]; children(item: Item): ReactNode }) {
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <>
      <PanelList>{items.slice(0, limit).map(children)}</PanelList>
      {items.length > limit && (
        <Button label={t`Show more`} look="plain" size="sm" onPress={() => setLimit(limit + AT_A_TIME)} />
      )}
    </>
  );
}
