import { disk } from './fakeFileSystem';

let sourceUri;

/** The Android module of @react-native-documents/picker, with a driver who keeps the name and saves to Download. */
export const saveDialog = {
  saveDocument: jest.fn(async ({ sourceUris, fileName }) => {
    [sourceUri] = sourceUris;
    return { uri: `content://Download/${fileName}` };
  }),
  writeDocuments: jest.fn(async ({ uri }) => {
    disk.set(uri, disk.get(sourceUri));
    return [{ uri, name: uri.split('/').pop(), error: null }];
  }),
};
