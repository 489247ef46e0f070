import { useState } from 'react';
import { useForm } from 'react-hook-form';

function check(inputs, typed) {
  const values = { ...typed };
  const errors = {};
  for (const [name, input] of Object.entries(inputs)) {
    if (input.clean) values[name] = input.clean(typed[name]);
    const message = input.check?.(values[name], values);
    if (message) errors[name] = { type: 'rule', message };
  }
  return { values, errors };
}

/**
 * A form whose `inputs` (see rules/inputs.js) are cleaned and checked before `save` gets them.
 * The server's complaint about an input shows beside it; any other is the form's `failure`.
 */
export function useCheckedForm({ inputs, defaultValues, save }) {
  const form = useForm({ defaultValues, resolver: (typed) => check(inputs, typed) });
  const [failure, setFailure] = useState(null);
  const { isSubmitting, isDirty } = form.formState;

  async function saveChecked(values) {
    setFailure(null);
    try {
      await save(values);
    } catch (error) {
      if (error.name !== 'ApiError') throw error;
      const blamed = Object.entries(error.fields).filter(([name]) => name in inputs);
      blamed.forEach(([name, message]) => form.setError(name, { message }, { shouldFocus: true }));
      if (blamed.length === 0) setFailure(error);
    }
  }

  const submit = () => isSubmitting || form.handleSubmit(saveChecked)();
  return { ...form, submit, failure, isSaving: isSubmitting, isDirty };
}

/** Those of `values` that differ from `saved`, or null if none do. Blank equals null. */
export function changesFrom(saved, values) {
  const changes = Object.entries(values).filter(
    ([name, value]) => (value ?? '') !== (saved[name] ?? '')
  );
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
