// A formik form that checks its values with the server's own schema, and loses nothing on failure.

import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import type * as z from 'zod';
import { reportFailure, requireOnline } from '../../data/action';
import { ApiError } from '../../services/api';
import { clearDraft } from '../../services/drafts';
import { useDraft } from './useDraft';

type Options<Values, Parsed> = {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** Throws what `call` throws. */
  onSubmit: (parsed: Parsed, values: Values) => Promise<unknown>;
  /** Keeps unsaved values under this name. Never for a form with a password. */
  draft?: string;
};

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

export function useForm<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
  draft,
}: Options<Values, Parsed>): Form<Values> {
  const form: Form<Values> = useFormik<Values>({
    initialValues,
    // Checking on blur would wipe out what the server said about a field.
    validateOnBlur: false,
    validateOnMount: true,
    validate(values) {
      const issues = [...(schema.safeParse(values).error?.issues ?? [])].reverse();
      return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
    },
    async onSubmit(values, helpers) {
      if (!requireOnline()) return;
      try {
        await onSubmit(schema.parse(values), values);
        if (draft) await clearDraft(draft);
      } catch (error) {
        const fields = (error instanceof ApiError && error.fields) || {};
        const beside = Object.keys(fields).some((name) => typeof values[name] === 'string');
        if (beside) helpers.setErrors(fields as FormikErrors<Values>);
        else reportFailure(error, helpers.submitForm);
      }
    },
  });
  useDraft(draft, form.dirty ? form.values : undefined, (values) =>
    form.setValues({ ...initialValues, ...values }),
  );
  return form;
}
