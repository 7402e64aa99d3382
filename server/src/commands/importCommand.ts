import { Argument, Command, InvalidArgumentError } from 'commander';
import { CONTENT_KINDS } from '../contentKinds';
import { type ImportOptions, importOptionsSchema } from '../import/importOptions.schema';
import { runImport } from '../import/runImport';
import { runWithPool } from './runWithPool';

type FieldMap = Record<string, string>;

/** The flags that differ from the keys of ImportOptions. The others are passed on unchanged. */
interface ImportFlags {
  dryRun?: boolean;
  column?: FieldMap;
  defaultValue?: FieldMap;
}

const DRY_RUN_SOURCE = 'dry-run';
const FLAG_NAMES: Record<string, string> = {
  source: '--source',
  timeZone: '--time-zone',
  dateOrder: '--date-order',
  columns: '--column',
  defaultValues: '--default-value',
  encoding: '--encoding',
  startDate: '--start-date',
};

function addAssignment(assignment: string, fieldMap: FieldMap = {}): FieldMap {
  const [, field, value] = /^([^=]+)=(.+)$/s.exec(assignment) ?? [];
  if (!field || !value) {
    throw new InvalidArgumentError('Expected a field name, "=" and a value.');
  }
  return { ...fieldMap, [field.trim()]: value };
}

function parseOptions(input: object): ImportOptions {
  const { data, error } = importOptionsSchema.safeParse(input);
  if (error) {
    const key = String(error.issues[0]?.path[0]);
    throw new Error(`Invalid ${FLAG_NAMES[key] ?? key}: ${error.issues[0]?.message}`);
  }
  return data;
}

function printRecords(records: object[]): void {
  console.log(JSON.stringify(records, null, 2));
}

export function createImportCommand(): Command {
  return new Command('import')
    .description("replace one source's events, news or info articles")
    .addArgument(new Argument('<kind>', 'the kind of content').choices(CONTENT_KINDS))
    .argument('<path-or-url>', 'a file, or an http, https or webcal URL')
    .option('--source <name>', 'owner of the records and prefix of their ids')
    .option('--dry-run', 'write nothing, and print the records as JSON')
    .option('--time-zone <zone>', 'IANA zone of times without an offset')
    .option('--date-order <DMY|MDY>', 'order of day and month in numeric dates')
    .option('--column <field=header>', 'map a header to a field (repeatable)', addAssignment)
    .option('--default-value <field=value>', 'value of an absent field (repeatable)', addAssignment)
    .option('--encoding <label>', 'encoding of a file that declares none and is not UTF-8')
    .option('--start-date <YYYY-MM-DD>', 'first of 365 days of recurrences (default: 7 days ago)')
    .option('--allow-mass-deletion', 'override the deletion guard')
    .action(async (kind: string, location: string, flags: ImportFlags) => {
      const { dryRun, column, defaultValue, ...otherFlags } = flags;
      const options = parseOptions({
        kind,
        location,
        source: dryRun ? DRY_RUN_SOURCE : undefined,
        columns: column,
        defaultValues: defaultValue,
        ...otherFlags,
      });
      process.exitCode = await runImport(options, {
        hasDatabase: Boolean(process.env.DATABASE_URL),
        runWithPool,
        log: console.error,
        printRecords: dryRun ? printRecords : undefined,
      });
    });
}
