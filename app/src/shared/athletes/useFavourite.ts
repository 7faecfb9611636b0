import type { Athlete } from '@reforco/contract';
import { api, useApiMutation } from '@/shared/api';

interface Favourite {
  favourite: boolean;
  toggle: () => void;
}

/** Shows the choice at once, and goes back if the server refuses it. */
export function useFavourite({ id, favourite }: Athlete): Favourite {
  const { mutate, isPending, variables } = useApiMutation(
    (wanted: boolean) =>
      api(wanted ? 'addFavourite' : 'removeFavourite', { params: { userId: id } }),
    { refresh: ['favourites', 'nearbyAthletes', 'publicProfile'] },
  );
  return {
    favourite: isPending ? variables : favourite,
    toggle: () => !isPending && mutate(!favourite),
  };
}
