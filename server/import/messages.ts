import { IMPORT_MESSAGES, type ImportMessage, type ImportMessageCode } from '@/domain/import-api';

const MAX_PARAMETER_LENGTH = 200;

/** Returns `text` on one line, shortened, and without characters that would control a terminal. */
export function createExcerpt(text: string): string {
  const excerpt = text.slice(0, MAX_PARAMETER_LENGTH).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  return text.length > MAX_PARAMETER_LENGTH ? `${excerpt}…` : excerpt;
}

export function createMessage(
  code: ImportMessageCode,
  values: ImportMessage['params'] = {}
): ImportMessage {
  const params = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? createExcerpt(value) : value,
    ])
  );
  const message = IMPORT_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name) => String(params[name]));
  return { code, params, message };
}

/** Ends the reading of one file. The preview lists `problem` under that file. */
export class FileError extends Error {
  readonly problem: ImportMessage;

  constructor(code: ImportMessageCode, params?: ImportMessage['params']) {
    const problem = createMessage(code, params);
    super(problem.message);
    this.problem = problem;
  }
}

/** Runs a library's parser, and reports whatever it throws as a damaged file of `format`. */
export async function runParser<Result>(
  format: string,
  parse: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError('damaged_file', { format, detail: (error as Error).message });
  }
}
