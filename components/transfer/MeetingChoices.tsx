import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { layout } from '@/components/base/layout';
import { Panel } from '@/components/base/Panel';
import { SwitchRow } from '@/components/form/SwitchField';
import type { Keep, MeetingAnswers } from '@/domain/pairing/incomingLog';
import type { Meeting } from '@/domain/pairing/meeting';
import type { AlikePair } from '@/domain/pairing/settle';
import { space } from '@/theme';
import type { Formats } from '@/utils/formats';
import { translated } from '@/utils/translated';
import { changedTitle } from '@/wording/import/counts';
import { recordLines } from '@/wording/import/records';

import { RowList } from './RowList';

export interface MeetingProps {
  meeting: Meeting;
  formats: Formats;
  answers: MeetingAnswers;
  onAnswer(answers: MeetingAnswers): void;
}

const KEEP_LABELS: Record<Keep, string> = translated({
  mine: msg`Keep mine`,
  theirs: msg`Take theirs`,
  both: msg`Keep both`,
});
const ALL_LABELS: Record<Keep, string> = translated({
  mine: msg`Keep all mine`,
  theirs: msg`Take all theirs`,
  both: msg`Keep both of each`,
});
const KEEPS = ['mine', 'theirs', 'both'] as const;

/** What the other side lacks is in bold. */
function Side({ title, lines, others }: { title: string; lines: string[]; others: string[] }) {
  return (
    <View accessible style={layout.fill}>
      <Detail tone="muted">{title}</Detail>
      {lines.map((line, i) => (
        <Detail key={i} {...(!others.includes(line) && { weight: 'bold', tone: 'text' })}>
          {line}
        </Detail>
      ))}
    </View>
  );
}

/** The records that are alike but not the same, side by side, and the marks around any gap that is entered. */
export function MeetingChoices({ meeting: { alike, entersGap }, formats, answers, onAnswer }: MeetingProps) {
  function keep(pairs: readonly AlikePair[], choice: Keep) {
    onAnswer({
      keeps: new Map([...(answers.keeps ?? []), ...pairs.map(({ theirs }) => [theirs.id, choice] as const)]),
    });
  }
  const forAll = KEEPS.map((one) => ({ label: ALL_LABELS[one], onPress: () => keep(alike, one) }));
  return (
    <>
      <RowList
        testID="import-changed"
        title={changedTitle(alike.length, formats.integer(alike.length))}
        isWarning
        rows={alike}
        above={alike.length > 1 && <ChoiceChips choices={forAll} />}
      >
        {(pair) => {
          const [mine, theirs] = [recordLines(pair.mine, formats), recordLines(pair.theirs, formats)];
          return (
            <View key={pair.theirs.id} testID="alike-pair" style={styles.pair}>
              <View style={styles.sides}>
                <Side
                  title={t({ message: 'Mine', comment: 'The record that is already on this device.' })}
                  lines={mine}
                  others={theirs}
                />
                <Side
                  title={t({ message: 'Theirs', comment: 'The record that is in the file.' })}
                  lines={theirs}
                  others={mine}
                />
              </View>
              <ChoiceChips
                label={mine[0]!}
                choices={KEEPS.map((one) => ({
                  label: KEEP_LABELS[one],
                  isChosen: one === pair.keep,
                  onPress: () => keep([pair], one),
                }))}
              />
            </View>
          );
        }}
      </RowList>
      {entersGap && (
        <Panel testID="import-gap">
          <SwitchRow
            label={t`Clear the missed marks`}
            helper={t`Some new fill-ups fall in a gap that is marked as missed, so their tanks are left out. Turn this on if nothing is missing now.`}
            isOn={answers.clearsMarks ?? false}
            onChange={(clearsMarks) => onAnswer({ clearsMarks })}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm, paddingTop: space.sm },
  sides: { flexDirection: 'row', gap: space.md },
});
