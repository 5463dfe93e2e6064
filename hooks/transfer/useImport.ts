import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { ratio } from '@/domain/numbers/ratio';
import { changesAnything } from '@/domain/pairing/meeting';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { identityOf } from '@/services/store/identity';
import type { Answers } from '@/services/transfer/import/answers';
import type { FileText } from '@/services/transfer/import/bytes/readTexts';
import { previewImport, type Preview } from '@/services/transfer/import/importFile';
import type { Progress } from '@/services/transfer/import/progress';
import { readParts, type Part } from '@/services/transfer/import/tables/readParts';
import { FileRefusedError } from '@/services/transfer/refusal';
import { today } from '@/utils/clock';
import { explainFailure } from '@/wording/failures';
import { importWords } from '@/wording/import/storedWords';
import { fileRefusalText } from '@/wording/refusals';

import { useJoin } from './useJoin';

interface Outcome<Result> {
  /** The last result, which stays while the next is worked out. */
  readonly result?: Result;
  readonly failure?: { readonly error: unknown };
  /** Set while work that is long enough to report is under way. */
  readonly share?: number;
  readonly of?: unknown;
}

/** Runs long work in slices, and drops it if other work takes its place. */
function useWork<Result>(work: ((progress: Progress) => Promise<Result>) | undefined) {
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  useEffect(() => {
    let isWanted = true;
    async function progress(share: number) {
      if (!isWanted) throw new Error('No longer wanted');
      setOutcome((last) => ({ ...last, share }));
      await new Promise((resolve) => setTimeout(resolve));
    }
    work?.(progress).then(
      (result) => isWanted && setOutcome({ result, of: work }),
      (error: unknown) => isWanted && setOutcome((last) => ({ result: last.result, failure: { error } })),
    );
    return () => void (isWanted = false);
  }, [work]);
  return { ...outcome, isCurrent: work !== undefined && outcome.of === work };
}

/** Reads a file, and previews its import afresh with each answer. Nothing is stored until `carryOut`. */
export function useImport(name: string, texts: readonly FileText[]) {
  const store = useStore();
  const locale = useLocale();
  const { busyWith, run, whileBusy } = useOneAtATime();
  const join = useJoin(whileBusy);
  const [answers, setAnswers] = useState<readonly (Answers | undefined)[]>([]);
  const [identity] = useState(identityOf);

  const opening = useWork<Part[]>(useCallback((progress) => readParts(name, texts, progress), [name, texts]));
  const file = opening.result;
  const work = useMemo(
    () =>
      file &&
      ((progress: Progress) =>
        previewImport(
          file,
          answers,
          { records: store.records, locale, words: importWords(), today: today(), identity },
          progress,
        )),
    [file, answers, store, locale, identity],
  );
  const previewing = useWork<Preview>(work);
  const additions = previewing.isCurrent ? previewing.result?.additions : null;

  const failure = opening.failure ?? previewing.failure;
  const share = file ? previewing.share : opening.share;
  return {
    file,
    preview: previewing.result,
    refusal:
      failure &&
      (failure.error instanceof FileRefusedError
        ? fileRefusalText(failure.error.refusal, locale)
        : explainFailure(failure.error)),
    busyWith: busyWith ?? (share === undefined ? null : file ? t`Checking rows…` : t`Reading rows…`),
    progress: busyWith || share === undefined ? undefined : locale.percent(ratio(Math.round(share * 100), 1)),
    answers,
    answer: (part: number, more: Answers) =>
      setAnswers((given) => Object.assign([...given], { [part]: { ...given[part], ...more } })),
    canImport: !!additions && changesAnything(additions),
    carryOut: () =>
      run(() =>
        join(
          additions!,
          previewing.result!.parts.flatMap(({ vehicles }) => vehicles),
          'import',
        ),
      ),
  };
}
