import { formatShortEuros, limits } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceTiles, FormTextField, IconLine, Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { PaymentForm } from '../hooks/usePaymentForm';
import { usePaymentStrings } from '../strings';
import { methodIcons } from './method-icons';

const offeredMethods = ['mbway', 'card'] as const;

export function MethodFields({ form }: { form: PaymentForm }): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  const { value: method, onChange } = useController({
    control: form.control,
    name: 'method',
  }).field;
  return (
    <>
      <ChoiceTiles
        label={t('form.method')}
        options={offeredMethods.map((value) => ({
          value,
          label: t(`method.${value}`),
          icon: methodIcons[value],
        }))}
        selected={[method]}
        onPress={onChange}
      />
      {method === 'mbway' && form.isOverMbWayLimit && (
        <Notice
          hue="yellow"
          text={t('form.overLimit', { limit: formatShortEuros(limits.mbWayDailyCents, language) })}
          action={{ label: t('form.useCard'), onPress: () => onChange('card') }}
        />
      )}
      {method === 'mbway' ? (
        <FormTextField
          control={form.control}
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
          prefix="+351"
          keyboardType="phone-pad"
          autoComplete="tel-national"
          textContentType="telephoneNumber"
          editable={!form.busy}
        />
      ) : (
        <IconLine icon="shield-checkmark-outline" text={t('form.cardHint')} />
      )}
    </>
  );
}
