import { disk } from './fakeFileSystem';

let sourceUri;

/** The Android module of @react-native-documents/picker, with a driver who keeps the name and saves to Download. */
export const saveDialog = {
  saveDocument: jest.fn(async ({ sourceUris, fileName }) => {
    [sourceUri] = sourceUris;
    return { uri: `content://Download/${fileName}` };
  }),
  writeDocuments: jest.fn(async ({ uri }) => {
    // It opens the file in a mode that does not shorten it.
    const contents = disk.get(sourceUri);
    disk.set(uri, disk.has(uri) ? contents + disk.get(uri).slice(contents.length) : contents);
    return [{ uri, name: uri.split('/').pop(), error: null }];
  }),
};
