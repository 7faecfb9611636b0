import { type Language, locales, type Wording } from '@reforco/contract';
import { Eta } from 'eta';

export interface Field {
  name: string;
  label: Wording;
  /** What the field starts with: play data that passes. */
  sample: string;
  inputMode?: 'numeric';
  half?: boolean;
}

export interface Page {
  language: Language;
  title: Wording;
  text: Wording;
  figure?: string;
  form?: {
    fields: Field[];
    submit: Wording;
    cancel?: Wording;
    /** Play data, and what each leads to. */
    samples: [value: string, result: Wording][];
  };
}

const wording = {
  bank: { en: 'Practice Bank', pt: 'Banco de Treino' },
  badge: { en: 'No real money', pt: 'Sem dinheiro real' },
  samples: { en: 'Test data. Never enter your own.', pt: 'Dados de teste. Nunca uses os teus.' },
};

const eta = new Eta({ views: import.meta.dirname });

export function renderPage(
  page: Page,
  typed: Record<string, string> = {},
  problems: Record<string, string> = {},
): string {
  const say = (text: Wording): string => text[page.language];
  return eta.render('page', {
    ...page,
    typed,
    problems,
    wording,
    say,
    locale: locales[page.language],
  });
}
