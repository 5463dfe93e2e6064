import { unzipSync, type Unzipped } from 'fflate';

import { FileRefusedError } from '@/services/transfer/refusal';

function unzip(...args: Parameters<typeof unzipSync>): Unzipped {
  try {
    return unzipSync(...args);
  } catch (cause) {
    throw new FileRefusedError({ code: 'damagedZip' }, { cause });
  }
}

/** The wanted files of a ZIP, and the names of all. Their sizes are checked first, and none is unpacked past its own. */
export function unpack(bytes: Uint8Array, wanted: RegExp, megabytes: number) {
  const names: string[] = [];
  let total = 0;
  unzip(bytes, {
    filter({ name, originalSize }) {
      names.push(name);
      if (wanted.test(name)) total += originalSize;
      return false;
    },
  });
  if (total > megabytes * 1_000_000) {
    throw new FileRefusedError({ code: 'unpacksTooLarge', megabytes: Math.ceil(megabytes) });
  }
  return { names, files: unzip(bytes, { filter: ({ name }) => wanted.test(name) }) };
}
