import { createStore, type StoreApi } from 'zustand';

export type FieldHandlers<Value> = Readonly<{
  onChange: (value: Value) => void;
  onFocus: () => void;
  onBlur: () => void;
}>;

type FormHandlers<Values> = { [Name in keyof Values]: FieldHandlers<Values[Name]> };

export type FormState<Values> = Readonly<{
  values: Values;
  focusedField: keyof Values | null;
  /** Stable for the store's lifetime, so a memoized field renders only when its own value changes. */
  handlers: FormHandlers<Values>;
  setValues: (changes: Partial<Values>) => void;
  /** Fills the form from another screen. */
  replaceValues: (values: Values) => void;
  /** The screen's key, so that a replaced form starts scrolled to its top. */
  replacementCount: number;
}>;

export type FormStore<Values> = StoreApi<FormState<Values>>;

export function createFormStore<Values extends object>(initialValues: Values): FormStore<Values> {
  return createStore<FormState<Values>>((set, get) => {
    function setValues(changes: Partial<Values>): void {
      set({ values: { ...get().values, ...changes } });
    }

    function createHandlers<Name extends keyof Values>(name: Name): FieldHandlers<Values[Name]> {
      return {
        onChange: (value) => set({ values: { ...get().values, [name]: value } }),
        onFocus: () => set({ focusedField: name }),
        onBlur: () => {
          // The next field's focus event can arrive before this field's blur event.
          if (get().focusedField === name) set({ focusedField: null });
        },
      };
    }

    const handlers = {} as FormHandlers<Values>;
    for (const name in initialValues) handlers[name] = createHandlers(name);
    return {
      values: initialValues,
      focusedField: null,
      handlers,
      setValues,
      replacementCount: 0,
      replaceValues: (values) =>
        set({ values, focusedField: null, replacementCount: get().replacementCount + 1 }),
    };
  });
}
