import { t } from '@lingui/core/macro';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { SwitchRow } from '@/components/form/SwitchField';
import type { NewRecord } from '@/domain/pairing/settle';
import { dotted } from '@/utils/text';
import { recordLines } from '@/wording/import/records';

import type { MeetingProps } from './MeetingChoices';
import { RowList } from './RowList';

/** Every record that is new to the log, each of which can be left out. Those that were deleted here start so. */
export function NewRecords({ meeting: { fresh }, formats, answers, onAnswer }: MeetingProps) {
  function want(some: readonly NewRecord[], isWanted: boolean) {
    onAnswer({ wanted: new Map([...(answers.wanted ?? []), ...some.map(({ row }) => [row.id, isWanted] as const)]) });
  }
  function switchFor(one: NewRecord) {
    const [label, ...rest] = recordLines(one.row, formats);
    return (
      <SwitchRow
        key={one.row.id}
        label={label!}
        helper={dotted(...rest)}
        isOn={one.isWanted}
        onChange={(isOn) => want([one], isOn)}
      />
    );
  }
  const removed = fresh.filter(({ wasRemoved }) => wasRemoved);
  return (
    <>
      <RowList
        testID="import-deleted"
        title={t`Deleted here, or kept under another vehicle`}
        isWarning
        rows={removed}
        above={
          removed.length > 1 && (
            <ChoiceChips choices={[{ label: t`Include all`, onPress: () => want(removed, true) }]} />
          )
        }
      >
        {switchFor}
      </RowList>
      <RowList testID="import-new" title={t`New to your log`} rows={fresh.filter(({ wasRemoved }) => !wasRemoved)}>
        {switchFor}
      </RowList>
    </>
  );
}
