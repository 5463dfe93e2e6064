import type { ReactNode } from 'react';

import { Detail } from '@/components/base/AppText';
import { DoubtChip } from '@/components/doubts/DoubtChip';
import { FigureRow, LeadEconomy, NoEconomy } from '@/components/economy/FigureRow';
import type { PeriodText } from '@/wording/stats/periods';

export function PeriodFigures({ text, icon }: { text: PeriodText; icon?: ReactNode }) {
  const { title, average, formats, amounts, spend, costPerDistance, notes, doubt } = text;
  const lead = average ? (
    <LeadEconomy fuelUse={average} formats={formats} withoutDoubts={text.withoutDoubts} />
  ) : (
    <NoEconomy />
  );
  return (
    <FigureRow lead={lead} title={title} icon={icon} money={spend} amounts={amounts} rate={costPerDistance}>
      {notes.map((note) => (
        <Detail key={note} tone="muted">
          {note}
        </Detail>
      ))}
      {doubt && <DoubtChip doubt={doubt} />}
    </FigureRow>
  );
}
