import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { FileSource } from '@/services/transfer/chosenFile';
import { withFileAt } from '@/services/transfer/files';

/** What the app is asked to do from outside: by a home-screen shortcut, or by a file that is opened with it. */
export type Request = { kind: 'fillUp' } | { kind: 'file'; source: FileSource };

/** Android lends a file through its owner. iOS puts a copy in the app's inbox. */
const isFile = (url: string) => (Platform.OS === 'ios' ? /^file:.*\/Inbox\// : /^content:/).test(url);

/** The system repeats it whenever it is asked, as when the screens start afresh in another language. */
let launchUrl: string | null = null;

export function onRequest(listener: (request: Request) => void): () => void {
  function open(url: string | null): void {
    if (url && isFile(url)) listener({ kind: 'file', source: (read) => withFileAt(new File(url), read) });
  }
  void Linking.getInitialURL().then((url) => url !== launchUrl && open((launchUrl = url)));
  const subscription = Linking.addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
}
