import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  caption?: string;
}

/** A choice of exactly one option. */
export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export interface Action {
  label: string;
  onPress: () => void;
}
