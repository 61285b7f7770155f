import iconNodes from 'lucide-static/icon-nodes.json';
import { z } from 'zod/mini';
import tokens from '../../theme/tokens.json';
import type { IconName, TileColor } from '../../theme/tokens';
import { OUTLETS } from '../macro';
import {
  isValueObject,
  RESERVED_NAMES,
  VARIABLE_NAME_PATTERN,
  type Value,
  type ValueObject,
} from '../values/value';

/** A trigger is one database row, and Android cannot read rows above 1 MB. */
const MAX_TRIGGER_LENGTH = 200_000;
const MAX_TYPE_LENGTH = 200;

const idSchema = z.string().check(z.minLength(1));
const typeSchema = idSchema.check(z.maxLength(MAX_TYPE_LENGTH));
// z.record would copy the object and drop a key named __proto__.
const objectSchema = z.custom<ValueObject>(isValueObject);

function createKeySchema<Key>(object: object): z.ZodMiniCustom<Key, Key> {
  return z.custom<Key>((key) => typeof key === 'string' && Object.hasOwn(object, key));
}

const stepSchema = z.object({
  id: idSchema,
  actionType: typeSchema,
  params: z._default(objectSchema, () => ({})),
  nextIds: z._default(z.array(idSchema), () => []),
  branch: z._default(z.enum([...OUTLETS, 'none']), 'none'),
  breakpoint: z._default(z.boolean(), false),
  disabled: z._default(z.boolean(), false),
  position: z._default(z.object({ x: z.number(), y: z.number() }), () => ({ x: 0, y: 0 })),
});

const triggerSchema = z.object({
  type: typeSchema,
  config: z._default(
    objectSchema.check(z.refine((config) => JSON.stringify(config).length <= MAX_TRIGGER_LENGTH)),
    () => ({}),
  ),
});

const macroSchema = z.object({
  id: z.optional(idSchema),
  name: z.string(),
  // An icon or a colour of a later version is no reason to refuse the macro.
  icon: z.catch(createKeySchema<IconName>(iconNodes), 'workflow'),
  color: z.catch(createKeySchema<TileColor>(tokens.tiles), 'blue'),
  graph: z.object({ entryStepId: z.nullish(idSchema), steps: z.array(stepSchema) }),
  triggers: z._default(z.array(triggerSchema), () => []),
});

const globalSchema = z
  .object({
    name: z.string().check(
      z.regex(VARIABLE_NAME_PATTERN),
      z.refine((name) => !RESERVED_NAMES.includes(name)),
    ),
    value: z.custom<Value>((value) => value !== undefined),
    columnNames: z.optional(z.array(z.string())),
  })
  .check(
    z.refine(
      ({ value, columnNames }) =>
        !columnNames || (Array.isArray(value) && value.every(isValueObject)),
    ),
  );

/** The fields that an import reads. It replaces or ignores the others. */
export const fileSchema = z.object({
  macros: z.array(macroSchema),
  globals: z._default(z.array(globalSchema), () => []),
});

export type StoredMacro = z.infer<typeof macroSchema>;
