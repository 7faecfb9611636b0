import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage } from '@/shared/i18n';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A form field for euros. Portuguese puts the sign after the number, English before it. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const affix = useLanguage() === 'pt' ? { suffix: '€' } : { prefix: '€' };
  return <FormTextField inputMode="decimal" {...affix} {...props} />;
}
