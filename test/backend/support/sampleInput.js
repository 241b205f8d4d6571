import * as z from 'zod';

const isIdField = (fieldName) => /^(id|holder|targetPath)$|Ids?$/.test(fieldName);

/** Returns the first alternative of a union, which for a nullable field is its non-null type. */
const resolveUnion = (schema) => {
  const alternatives = schema.anyOf ?? schema.oneOf;
  return alternatives ? resolveUnion(alternatives[0]) : { ...schema, type: [schema.type].flat()[0] };
};

const convertToJsonSchema = (zodSchema) => z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });

function buildValue(unionSchema, fieldName, valuesByField) {
  if (Object.hasOwn(valuesByField, fieldName)) return valuesByField[fieldName];
  const schema = resolveUnion(unionSchema);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return 'x'.repeat(schema.minLength || 1);
  if (schema.type === 'boolean') return schema.const ?? true;
  if (schema.type === 'array') return [buildValue(schema.items, '', valuesByField)];
  if (schema.type !== 'object') return 1;
  const requiredNames = schema.required ?? [];
  return Object.fromEntries(
    requiredNames.map((name) => [name, buildValue(schema.properties[name], name, valuesByField)]),
  );
}

/** Returns an input with the required fields of `zodSchema`. `valuesByField` overrides the generated values. */
export const buildSampleInput = (zodSchema, valuesByField) =>
  buildValue(convertToJsonSchema(zodSchema), '', valuesByField);

/** Returns `{path, type}` for each field of `zodSchema` whose parent is present in `input`. */
export function listFields(zodSchema, input) {
  function listChildFields(parentSchema, parentValue, parentPath) {
    if (parentValue === undefined) return [];
    const children = parentSchema.items ? { 0: parentSchema.items } : (parentSchema.properties ?? {});
    return Object.entries(children).flatMap(([name, unionSchema]) => {
      const schema = resolveUnion(unionSchema);
      const path = [...parentPath, name];
      return [{ path, type: schema.type }, ...listChildFields(schema, parentValue[name], path)];
    });
  }
  return listChildFields(resolveUnion(convertToJsonSchema(zodSchema)), input, []);
}

/** Returns a copy of `input` with `value` at `path`. */
export function replaceField(input, [name, ...remainingPath], value) {
  const child = remainingPath.length > 0 ? replaceField(input[name], remainingPath, value) : value;
  return Array.isArray(input) ? input.with(name, child) : { ...input, [name]: child };
}

export const hasIdField = (input) =>
  Object.entries(input).some(
    ([name, value]) => isIdField(name) || (typeof value === 'object' && hasIdField(value)),
  );
