import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { FilePicker } from '../../ports/filePicker';
import type { ReadableFile } from '../../ports/files';
import { deleteIfExists } from './files';
import { toReadableFile } from './readableFile';

/** Excludes deep links, such as the one that the development client launches the app with. */
const FILE_URL_PATTERN = /^(file|content):/;
/** iOS hands the app its own copy of a picked or opened file, in a directory with this suffix. */
const IOS_INBOX_PATTERN = /Inbox\/[^/]+$/;

export function createNativeFilePicker(): FilePicker {
  const copiesDirectory = new Directory(Paths.cache, 'incoming');
  // Removes the copies made by the previous launch.
  deleteIfExists(copiesDirectory);
  let handledInitialUrl: string | null = null;

  /** A content URI allows no random access. `name` comes from another app, so it is not a path. */
  async function copyToCache(uri: string, name?: string): Promise<ReadableFile> {
    copiesDirectory.create({ intermediates: true, idempotent: true });
    const source = new File(uri);
    const copy = new File(copiesDirectory, crypto.randomUUID());
    await source.copy(copy);
    if (Platform.OS === 'ios' && IOS_INBOX_PATTERN.test(uri)) source.delete();
    return { ...toReadableFile(copy), name: name ?? source.name };
  }

  return {
    async pickFiles({ multiple }) {
      // No type filter, since providers know few geographic formats. The picker's own copy would
      // block Android's main thread for as long as a large backup takes.
      const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
      return Promise.all((assets ?? []).map((asset) => copyToCache(asset.uri, asset.name)));
    },

    watchIncomingFiles(listener, onError) {
      function handleUrl(url: string | null) {
        if (!url || !FILE_URL_PATTERN.test(url)) return;
        copyToCache(url).then((file) => listener([file]), onError);
      }

      Linking.getInitialURL().then((url) => {
        if (url !== handledInitialUrl) handleUrl(url);
        handledInitialUrl = url;
      }, onError);
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
