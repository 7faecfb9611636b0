import { type RouteName, routes } from '@reforco/contract';
import { useAdapters } from '@/shared/adapters';
import { type ApiRequest, send } from './client';
import { type ApiMutation, useApiMutation } from './useApiMutation';

type Download = {
  [Name in RouteName]: (typeof routes)[Name] extends { file: string }
    ? { route: Name; request?: ApiRequest<Name>; fileName: string }
    : never;
}[RouteName];

/** Fetches a file route and hands the file to the user. */
export function useDownload(): ApiMutation<void, Download> {
  const { saveFile } = useAdapters();
  return useApiMutation(
    async ({ route, request, fileName }: Download) => {
      // As bytes, since reading text would drop the byte-order mark that Excel relies on.
      const content = await send<ArrayBuffer>(route, request, { responseType: 'arraybuffer' });
      await saveFile({ name: fileName, mediaType: routes[route].file.replace(/;.*/, ''), content });
    },
    { refresh: false },
  );
}
