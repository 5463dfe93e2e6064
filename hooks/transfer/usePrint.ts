import { t } from '@lingui/core/macro';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { htmlOf } from '@/services/printing/html';
import { print } from '@/services/printing/printer';
import type { Report } from '@/services/printing/report';
import { explainFailure } from '@/wording/failures';

export function usePrint() {
  const locale = useLocale();
  const notify = useNotify();
  const { run } = useOneAtATime();
  return (report: Report) =>
    run(() =>
      print(htmlOf(report, locale), locale.paper).catch((error: unknown) =>
        notify({ tone: 'danger', text: t`Couldn't print — try again`, detail: explainFailure(error) }),
      ),
    );
}
