import { Platform } from 'react-native';

import { useOverlay, type Question } from '@/contexts/OverlayContext';
import { FileRefusedError, type ChosenFile, type OutgoingFile } from '@/services/transfer/chosenFile';
import { NEEDS_FOLDER_CHOICE, saveToFolder, shareFile, withChosenFile } from '@/services/transfer/files';

import { explainFailure } from './useWrites';

const WHERE: Question<'folder' | 'share'> = {
  title: 'Where should it go?',
  paragraphs: [{ text: 'Keep it in a folder on this phone or a drive, or send it with another app.' }],
  answers: [
    { key: 'folder', label: 'Save to a folder', look: 'primary' },
    { key: 'share', label: 'Send with another app' },
  ],
};

/** Files on their way out of the app and into it, with the questions that go with them. */
export function useFiles() {
  const { ask, tell } = useOverlay();

  /** Resolves to null if the driver cancels, and rejects if it fails. A share sheet does not tell which of those happened. */
  async function save(file: OutgoingFile): Promise<'saved' | 'shared' | null> {
    const where = NEEDS_FOLDER_CHOICE ? await ask(WHERE) : 'share';
    if (where === 'share') return shareFile(file).then(() => (Platform.OS === 'web' ? 'saved' : 'shared'));
    return where && (await saveToFolder(file)) ? 'saved' : null;
  }

  /** Lets the driver choose a file for `read`. Null if they cancel or it is refused, which is explained. */
  function open<Result>(
    verb: 'restore' | 'import',
    read: (file: ChosenFile) => Promise<Result>,
  ): Promise<Result | null> {
    return withChosenFile(read).catch(async (error: unknown) => {
      const text =
        error instanceof FileRefusedError ? error.message : `The file couldn’t be read. ${explainFailure(error)}`;
      await tell(`Can’t ${verb} this file`, text, 'Nothing has changed.');
      return null;
    });
  }

  return { save, open };
}
