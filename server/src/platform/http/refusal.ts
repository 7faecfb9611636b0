import {
  type ApiErrorBody,
  fieldProblems,
  fillIn,
  type Language,
  type RefusalCode,
  refusals,
} from '@reforco/contract';
import type { z } from 'zod';

interface Particulars {
  /** Fills the `{name}` parts of the message. */
  values?: (language: Language) => Record<string, string | number>;
  /** The field of the request to show the message at. */
  field?: string;
  problems?: z.ZodError;
  callUpId?: string;
  retryAfterSeconds?: number;
}

/** A request turned down for a reason that its sender can read. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly particulars: Particulars = {},
  ) {
    super(code);
  }

  get status(): number {
    return refusals[this.code].status;
  }

  bodyIn(language: Language): ApiErrorBody {
    const { values, field, problems, callUpId } = this.particulars;
    const message = fillIn(refusals[this.code][language], values?.(language) ?? {});
    const fields = field ? { [field]: message } : problems && fieldProblems(problems, language);
    return {
      code: this.code,
      message: Object.values(fields ?? {})[0] ?? message,
      fields,
      callUpId,
    };
  }
}

/** The result of a rule check: a refusal code, or `undefined` if the action is allowed. */
export type Objection = RefusalCode | undefined;

export function enforceRule(objection: Objection): void {
  if (objection) throw new Refusal(objection);
}

/** Parses what a client sent, refusing it field by field. */
export function checked<Schema extends z.ZodType>(schema: Schema, sent: unknown): z.output<Schema> {
  const result = schema.safeParse(sent);
  if (!result.success) throw new Refusal('invalid_input', { problems: result.error });
  return result.data;
}

/** The row that a look-up gave, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
