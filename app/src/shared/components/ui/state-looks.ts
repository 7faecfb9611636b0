import type {
  ApplicationState,
  BookingState,
  CallUpState,
  DisputeState,
  PaymentState,
  TransferState,
  Wording,
} from '@reforco/contract';
import type { Hue } from '@/shared/theme';

export type ShownState =
  | CallUpState
  | ApplicationState
  | PaymentState
  | BookingState
  | TransferState
  | DisputeState
  | 'ended'
  | 'no_athletes'
  | 'invited'
  | 'dropped_out';

export const stateLooks: Record<ShownState, Wording & { hue: Hue }> = {
  open: { hue: 'lime', en: 'Open', pt: 'Aberta' },
  filled: { hue: 'yellow', en: 'Filled', pt: 'Preenchida' },
  paid: { hue: 'cyan', en: 'Paid', pt: 'Paga' },
  in_progress: { hue: 'lime', en: 'In progress', pt: 'Em curso' },
  ended: { hue: 'yellow', en: 'Match over', pt: 'Jogo terminado' },
  completed: { hue: 'green', en: 'Completed', pt: 'Concluída' },
  no_athletes: { hue: 'yellow', en: 'No athletes', pt: 'Sem atletas' },
  cancelled: { hue: 'grey', en: 'Cancelled', pt: 'Cancelada' },

  invited: { hue: 'cyan', en: 'Invited', pt: 'Convite' },
  applied: { hue: 'yellow', en: 'Applied', pt: 'Em espera' },
  accepted: { hue: 'green', en: 'Accepted', pt: 'Aceite' },
  rejected: { hue: 'grey', en: 'Rejected', pt: 'Recusada' },
  withdrawn: { hue: 'grey', en: 'Withdrawn', pt: 'Retirada' },
  dropped_out: { hue: 'red', en: 'Dropped out', pt: 'Desistência' },
  expired: { hue: 'grey', en: 'Expired', pt: 'Expirada' },

  pending: { hue: 'yellow', en: 'Pending', pt: 'Pendente' },
  succeeded: { hue: 'green', en: 'Paid', pt: 'Pago' },
  done: { hue: 'green', en: 'Done', pt: 'Concluído' },
  failed: { hue: 'red', en: 'Failed', pt: 'Falhou' },
  refunded: { hue: 'grey', en: 'Refunded', pt: 'Reembolsado' },
  partially_refunded: { hue: 'grey', en: 'Partly refunded', pt: 'Reembolso parcial' },

  held: { hue: 'cyan', en: 'Held', pt: 'Retido' },
  confirmed: { hue: 'green', en: 'Confirmed', pt: 'Confirmado' },
  released: { hue: 'green', en: 'Released', pt: 'Libertado' },
  disputed: { hue: 'red', en: 'Disputed', pt: 'Em disputa' },
  no_show: { hue: 'red', en: 'No-show', pt: 'Falta' },
  resolved_release: { hue: 'green', en: 'Released to athlete', pt: 'Libertado ao atleta' },
  resolved_refund: { hue: 'grey', en: 'Organizer refunded', pt: 'Organizador reembolsado' },
};
