import { printAsync } from 'expo-print';

import type { Locale } from '@/utils/locale';

/** In points. iOS takes the paper and the margins from here, and Android from the page and its dialog. */
const PAPERS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const MARGINS = { top: 42, right: 42, bottom: 42, left: 42 };

/** Opens the system's print dialog. iOS reports closing it as an error. */
export async function print(html: string, paper: Locale['paper']): Promise<void> {
  await printAsync({ html, ...PAPERS[paper], margins: MARGINS }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Printing from HTML writes no file. */
export function forgetPrinted(): void {}
