import { EditRefusedError } from '@/services/store/edit';
import { FileRefusedError } from '@/services/transfer/refusal';
import { editRefusalText, fileRefusalText } from '@/wording/refusals';

import { english } from './locales';

/** If the work is refused, its error has for a message what a driver would read. */
export function worded(work) {
  return work.catch((error) => {
    if (error instanceof FileRefusedError) error.message = fileRefusalText(error.refusal, english);
    if (error instanceof EditRefusedError) error.message = editRefusalText(error.refusal);
    throw error;
  });
}
