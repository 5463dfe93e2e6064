import { i18n, type MessageDescriptor } from '@lingui/core';

/** A table of texts that can be declared before the language is known. Each is translated as it is read. */
export function translated<Key extends string>(
  messages: Record<Key, MessageDescriptor>,
): Readonly<Record<Key, string>> {
  const texts = {} as Record<Key, string>;
  for (const key of Object.keys(messages) as Key[]) {
    Object.defineProperty(texts, key, { enumerable: true, get: () => i18n._(messages[key]) });
  }
  return texts;
}
