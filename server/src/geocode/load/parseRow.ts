import { z } from 'zod';
import { parseDecimal } from '../../numberText';

function createCoordinateSchema(limit: number): z.ZodType<number, string> {
  const error = `expected a number from -${limit} to ${limit}`;
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(error).min(-limit, error).max(limit, error));
}

export const latitudeSchema = createCoordinateSchema(90);
export const longitudeSchema = createCoordinateSchema(180);

export const textSchema = z
  .string()
  .max(200, 'expected at most 200 characters')
  .overwrite((value) => value.replace(/\s+/g, ' '))
  .normalize();

export const countryCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'expected a two-letter country code');

/** Validates one row's `fields`. The error names the row, the field and its value. */
export function parseRow<Output>(
  schema: z.ZodType<Output>,
  fields: Record<string, string | undefined>,
  rowNumber: number,
): Output {
  const { data, error } = schema.safeParse(fields);
  if (error) {
    const [issue] = error.issues;
    const fieldName = String(issue?.path[0]);
    const value = fields[fieldName]?.slice(0, 60);
    throw new Error(
      `Invalid ${fieldName} in row ${rowNumber}: ${issue?.message}, received "${value}"`,
    );
  }
  return data;
}
