import { useForm } from 'react-hook-form';
import { describeIssue } from '@porchlight/core/fields';
import { explain } from '../i18n';
import useTask from './useTask';

const resolverFor = (schema) => (values) => {
  const { data = {}, error } = schema.safeParse(values);
  const toEntry = (issue) => [issue.path[0], { type: issue.code, message: explain(describeIssue(issue)) }];
  return { values: data, errors: Object.fromEntries(error?.issues.map(toEntry).reverse() ?? []) };
};

/** A form checked by the same schema as the server. Gives react-hook-form's methods with `submit`, `busy` and `error`. */
export default function useSchemaForm(schema, defaultValues, onValid, options) {
  const form = useForm({ defaultValues, resolver: resolverFor(schema) });
  const { run, busy, error } = useTask(onValid, { inline: true, ...options });
  return { ...form, busy, error, submit: () => busy || form.handleSubmit((values) => run(values))() };
}
