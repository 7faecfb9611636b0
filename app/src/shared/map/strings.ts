import { defineStrings } from '@/shared/i18n';

export const useMapStrings = defineStrings('map', {
  en: {
    callUps: 'Map of call-ups',
    venue: 'Map of the venue',
    picker: 'Map: tap to drop the pin',
    cluster: '{{count}} call-ups',
    recentre: 'Back to my area',
    unavailable: 'The map is not available in this version of the app.',
  },
  pt: {
    callUps: 'Mapa de convocatórias',
    venue: 'Mapa do local',
    picker: 'Mapa: toca para marcar o ponto',
    cluster: '{{count}} convocatórias',
    recentre: 'Voltar à minha zona',
    unavailable: 'O mapa não está disponível nesta versão da aplicação.',
  },
});
