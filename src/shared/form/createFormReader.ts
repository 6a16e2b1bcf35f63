import type { FieldSchema } from './fieldSchemas';

/** The keys of `Values` that hold free text. */
export type TextFieldName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values] &
  string;

export type FieldError<Name extends string> = Readonly<{
  message: string;
  /** The error stays hidden while this field has focus, because more typing can resolve it. */
  incompleteField?: Name;
}>;

export type FormErrors<Values> = Partial<
  Record<TextFieldName<Values>, FieldError<TextFieldName<Values>>>
>;

export type FormReader<Values> = Readonly<{
  errors: FormErrors<Values>;
  /** Returns undefined for an empty field, and for an invalid one after recording its error. */
  readField: <Value>(name: TextFieldName<Values>, schema: FieldSchema<Value>) => Value | undefined;
  addError: (
    name: TextFieldName<Values>,
    message: string,
    incompleteField?: TextFieldName<Values>,
  ) => void;
  hasErrors: () => boolean;
}>;

export function createFormReader<Values>(values: Values): FormReader<Values> {
  const errors: FormErrors<Values> = {};
  const addError: FormReader<Values>['addError'] = (name, message, incompleteField) => {
    errors[name] = { message, incompleteField };
  };

  return {
    errors,
    addError,
    hasErrors: () => Object.keys(errors).length > 0,
    readField(name, schema) {
      const result = schema.safeParse(values[name]);
      const issue = result.error?.issues[0];
      if (issue) {
        const isIncomplete = issue.code === 'custom' && issue.params?.isIncomplete === true;
        addError(name, issue.message, isIncomplete ? name : undefined);
      }
      return result.data;
    },
  };
}
