import { z } from 'zod';
import { CONTENT_KINDS } from '../contentKinds';
import { getFieldNames } from './fields';
import { findIanaName } from './values/timeZones';

function describeExpectedValue(expected: string): {
  error: (issue: { input?: unknown }) => string;
} {
  return {
    error: ({ input }) => `expected ${expected}, received ${JSON.stringify(input) ?? 'no value'}`,
  };
}

function isEncodingLabel(label: string): boolean {
  try {
    return Boolean(new TextDecoder(label));
  } catch {
    return false;
  }
}

const fieldValueSchema = z.union(
  [z.string().trim().min(1, 'expected text that is not empty'), z.number().transform(String)],
  describeExpectedValue('text or a number'),
);
const fieldMapSchema = z.record(z.string(), fieldValueSchema).default({});

/** The options of one import, from the command line or from an entry of the sources file. */
export const importOptionsSchema = z
  .strictObject({
    kind: z.enum(CONTENT_KINDS, describeExpectedValue('events, news or info')),
    location: z.string(describeExpectedValue('a path or URL')).trim().min(1),
    // Without dots, because a dot ends the source's prefix in an id.
    source: z
      .string(describeExpectedValue('a name of 1 to 64 letters, digits, "-" or "_"'))
      .trim()
      .regex(/^[\w-]{1,64}$/),
    timeZone: z
      .string()
      .trim()
      .refine(findIanaName, describeExpectedValue('an IANA name such as Europe/London'))
      .optional(),
    dateOrder: z.enum(['DMY', 'MDY'], describeExpectedValue('DMY or MDY')).optional(),
    columns: fieldMapSchema,
    defaultValues: fieldMapSchema,
    encoding: z
      .string()
      .refine(isEncodingLabel, describeExpectedValue('an encoding label such as windows-1252'))
      .optional(),
    startDate: z.iso.date(describeExpectedValue('a date as YYYY-MM-DD')).optional(),
    allowMassDeletion: z.boolean(describeExpectedValue('true or false')).default(false),
  })
  .superRefine((options, context) => {
    const fieldNames = getFieldNames(options.kind);
    for (const optionName of ['columns', 'defaultValues'] as const) {
      const field = Object.keys(options[optionName]).find((name) => !fieldNames.includes(name));
      if (field !== undefined) {
        const message = `expected one of the fields ${fieldNames.join(', ')}, received "${field}"`;
        context.addIssue({ code: 'custom', path: [optionName], message });
      }
    }
  });

export type ImportOptions = z.output<typeof importOptionsSchema>;
