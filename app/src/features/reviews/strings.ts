import { defineStrings } from '@/shared/i18n';

export const useReviewStrings = defineStrings('reviews', {
  en: {
    title: 'How did it go?',
    rating: 'Rating',
    grade: {
      none: 'Tap a star',
      bad: 'Bad',
      poor: 'Poor',
      fair: 'Fair',
      good: 'Good',
      great: 'Excellent',
    },
    comment: 'Comment (optional)',
    prompt: { athlete: 'On time? A good teammate?', organizer: 'Well organized? A good welcome?' },
    hint: 'It shows on their profile at once, with your name, and cannot be changed.',
    send: 'Send review',
    sent: 'Review sent',
  },
  pt: {
    title: 'Como correu?',
    rating: 'Classificação',
    grade: {
      none: 'Toca numa estrela',
      bad: 'Mau',
      poor: 'Fraco',
      fair: 'Razoável',
      good: 'Bom',
      great: 'Excelente',
    },
    comment: 'Comentário (opcional)',
    prompt: {
      athlete: 'Chegou a horas? Jogou para a equipa?',
      organizer: 'Boa organização? Bom ambiente?',
    },
    hint: 'Aparece logo no perfil desta pessoa, com o teu nome, e não pode ser alterada.',
    send: 'Enviar avaliação',
    sent: 'Avaliação enviada',
  },
});
