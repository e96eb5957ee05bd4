// A formik form that checks its values with the server's own schema, and loses nothing on failure.
// It holds only what the person has changed: every other field shows the latest saved value.

import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useRef } from 'react';
import type * as z from 'zod';
import { reportFailure, requireOnline } from '../../data/action';
import { ApiError } from '../../services/api';
import { clearDraft, sendDraft } from '../../services/drafts';
import { differing, isEmpty, namedIn, textIn } from './changes';
import { useDraft } from './useDraft';

type Options<Values, Parsed, Result> = {
  schema: z.ZodType<Parsed>;
  /** What is saved now. It may change while the form is open. */
  initialValues: Values;
  /** An edit sends `changes`: the changed fields, parsed. Throws what `call` throws. */
  onSubmit: (parsed: Parsed, changes: Partial<Values & Parsed>) => Promise<Result>;
  /** After a success, unless the person has left the form by then. */
  onDone?: (result: Result) => unknown;
  /** Keeps changed text under this name; show `RestoredNotice`. Never for a form with a password. */
  draft?: string;
};

export type Form<Values extends FormikValues> = ReturnType<
  typeof useForm<Values, unknown, unknown>
>;

export function useForm<Values extends FormikValues, Parsed, Result>({
  schema,
  initialValues: saved,
  onSubmit,
  onDone,
  draft,
}: Options<Values, Parsed, Result>) {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  const formik = useFormik<Partial<Values>>({
    initialValues: {},
    // Checking on blur would wipe out what the server said about a field.
    validateOnBlur: false,
    validateOnMount: true,
    validate(edits) {
      const issues = [...(schema.safeParse({ ...saved, ...edits }).error?.issues ?? [])].reverse();
      return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
    },
    async onSubmit(edits, helpers) {
      if (!requireOnline()) return;
      const values = { ...saved, ...edits };
      try {
        const parsed = schema.parse(values);
        const changes = namedIn({ ...values, ...parsed }, differing(edits, saved));
        const send = () => onSubmit(parsed, changes);
        const result = await (draft ? sendDraft(draft, send) : send());
        helpers.setStatus('sent');
        if (open.current) onDone?.(result);
      } catch (error) {
        const fields = (error instanceof ApiError && error.fields) || {};
        const beside = Object.keys(fields).some((name) => typeof values[name] === 'string');
        if (beside && open.current) helpers.setErrors(fields as FormikErrors<Values>);
        else reportFailure(error, helpers.submitForm);
      }
    },
  });

  const changes = differing(formik.values, saved);
  const typed = textIn(changes, saved);
  useDraft(draft, isEmpty(typed) || formik.status === 'sent' ? undefined : typed, (kept) => {
    const restored = textIn(differing(kept, saved), saved);
    if (isEmpty(restored)) return draft && clearDraft(draft);
    formik.setStatus('restored');
    return formik.setValues((edits) => ({ ...edits, ...restored }));
  });

  return {
    ...formik,
    values: { ...saved, ...formik.values } as Values,
    dirty: !isEmpty(changes),
    /** Some of what it shows comes from a draft. */
    restored: formik.status === 'restored' && !isEmpty(typed),
    /** A field that is put back as it was follows the saved value again. */
    setFieldValue: (name: string, value: unknown) =>
      formik.setFieldValue(name, isEmpty(differing({ [name]: value }, saved)) ? undefined : value),
  };
}
