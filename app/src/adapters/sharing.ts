import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { DownloadedFile, SharedLink } from '@/shared/adapters';

export async function saveFile({ name, mediaType, content }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

export async function shareLink({ url, message }: SharedLink): Promise<void> {
  // Android shares only `message`, so the link goes in it.
  await Share.share({ message: `${message}\n${url}` });
}
