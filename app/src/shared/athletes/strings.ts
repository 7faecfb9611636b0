import { defineStrings } from '@/shared/i18n';

export const useAthleteStrings = defineStrings('athletes', {
  en: {
    sports: 'Sports',
    addFavourite: 'Add {{name}} to favourites',
    removeFavourite: 'Remove {{name}} from favourites',
  },
  pt: {
    sports: 'Desportos',
    addFavourite: 'Adicionar {{name}} aos favoritos',
    removeFavourite: 'Remover {{name}} dos favoritos',
  },
});
