/** React Native's FormData takes a file's address where a browser's takes a Blob. */
export function fileToUpload(uri: string, mediaType: string): Promise<Blob> {
  return Promise.resolve({ uri, type: mediaType, name: 'upload' } as unknown as Blob);
}
