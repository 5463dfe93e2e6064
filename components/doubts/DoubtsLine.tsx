import { plural } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AlertLine } from '@/components/base/AlertLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { dotted } from '@/utils/text';
import { WIDESPREAD_TITLES } from '@/wording/widespreadDoubts';

/** Counts the fill-ups in doubt and leads through them. With none, it is not there. */
export function DoubtsLine({ testID = 'doubts' }: { testID?: string }) {
  const navigation = useNavigation();
  const { doubts, formats } = useLogbook();
  if (doubts.byFillUp.size === 0) return null;
  const [count, n] = [doubts.single.size, formats.integer(doubts.single.size)];
  const label = dotted(
    ...doubts.widespread.map(({ about }) => WIDESPREAD_TITLES[about]),
    count > 0 && plural(count, { one: `${n} fill-up to check`, other: `${n} fill-ups to check` }),
  );
  return (
    <AlertLine
      testID={testID}
      tone="caution"
      icon="help-circle"
      label={label}
      onPress={() => navigation.navigate('Doubts')}
    />
  );
}
