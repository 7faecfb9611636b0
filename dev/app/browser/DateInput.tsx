import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/shared/adapters';

/** The browser's own input, unseen, on top of the app's field. */
export function DateInput({
  mode,
  label,
  onChange,
  children,
  ...range
}: DatePickerProps): ReactElement {
  return (
    <div className="relative flex flex-col rounded-xl outline-lime has-[:focus-visible]:outline">
      {children}
      <input
        {...range}
        type={mode}
        aria-label={label}
        onChange={(event) => onChange(event.currentTarget.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        className="absolute inset-0 size-full cursor-pointer opacity-0 [color-scheme:dark]"
      />
    </div>
  );
}
