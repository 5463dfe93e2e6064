import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import type { ChosenFile, FileSource, OutgoingFile } from '@/services/transfer/chosenFile';
import { hasSaveDialog, saveWithDialog, shareFile, withChosenFile } from '@/services/transfer/files';
import { FileRefusedError } from '@/services/transfer/refusal';
import { sentences } from '@/utils/text';
import { explainFailure } from '@/wording/failures';
import { whereQuestion } from '@/wording/questions/backups';
import { fileRefusalText } from '@/wording/refusals';

/** Files on their way out of the app and into it, with the questions that go with them. */
export function useFiles() {
  const locale = useLocale();
  const { ask, tell } = useOverlay();

  /** Resolves to null if the driver cancels, and rejects if it fails. A share sheet does not tell which of those happened. */
  async function save(file: OutgoingFile): Promise<'saved' | 'shared' | null> {
    const where = hasSaveDialog() ? await ask(whereQuestion()) : 'share';
    if (where === 'share') return shareFile(file).then(() => (Platform.OS === 'web' ? 'saved' : 'shared'));
    return where && (await saveWithDialog(file)) ? 'saved' : null;
  }

  /** Gets a file for `read`, from the picker unless another source is given. Null if they cancel or it is refused, which is explained. */
  function open<Result>(
    verb: 'restore' | 'import',
    read: (file: ChosenFile) => Promise<Result>,
    source: FileSource = withChosenFile,
  ): Promise<Result | null> {
    return source(read).catch(async (error: unknown) => {
      const text =
        error instanceof FileRefusedError
          ? fileRefusalText(error.refusal, locale)
          : sentences(t`The file couldn’t be read.`, explainFailure(error));
      await tell(
        verb === 'restore' ? t`Can’t restore this file` : t`Can’t import this file`,
        text,
        t`Nothing has changed.`,
      );
      return null;
    });
  }

  return { save, open };
}
