import type { FieldError, FormErrors, TextFieldName } from './createFormReader';
import type { FieldHandlers, FormState } from './createFormStore';

export type TextFieldBinding = FieldHandlers<string> & Readonly<{ value: string; error?: string }>;
export type ChoiceBinding<Value> = Readonly<{ value: Value; onChange: (value: Value) => void }>;

export type BoundForm<Values> = Readonly<{
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  bindText: (name: TextFieldName<Values>) => TextFieldBinding;
  bindChoice: <Name extends keyof Values>(name: Name) => ChoiceBinding<Values[Name]>;
  /** Tells whether any of the fields shows an error. */
  hasVisibleError: (...names: TextFieldName<Values>[]) => boolean;
  /** Says why there is no result. Undefined when no field is invalid. */
  errorHint: string | undefined;
}>;

/** Joins a form's state with its validation errors, as props for the field components. */
export function bindForm<Values>(
  state: FormState<Values>,
  errors: FormErrors<Values>,
): BoundForm<Values> {
  const { values, handlers, focusedField, setValues } = state;

  function getVisibleError(name: TextFieldName<Values>): string | undefined {
    const error = errors[name];
    return error?.incompleteField === focusedField ? undefined : error?.message;
  }

  function getErrorHint(): string | undefined {
    const [error] = Object.values<FieldError<string> | undefined>(errors);
    if (!error) return undefined;
    return error.incompleteField === focusedField ? error.message : '입력한 값을 확인해 주세요';
  }

  return {
    values,
    setValues,
    bindText: (name) => ({
      ...(handlers[name] as FieldHandlers<unknown>),
      value: String(values[name]),
      error: getVisibleError(name),
    }),
    bindChoice: (name) => ({ value: values[name], onChange: handlers[name].onChange }),
    hasVisibleError: (...names) => names.some((name) => getVisibleError(name) !== undefined),
    errorHint: getErrorHint(),
  };
}
