import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isErrorCode } from '@/domain/errors';
import { ApiError } from '@/lib/api/api-error';

/** Translates error codes, whether a local check or the server produced them. */
export function useErrorText() {
  const { t } = useTranslation();

  function describeCode(code: string, params: Record<string, unknown> = {}): string {
    const key: string = `errors.${isErrorCode(code) ? code : 'invalid_value'}`;
    return t(key, { ...params, defaultValue: code });
  }

  function describeIssue(issue: z.core.$ZodIssue | undefined): string | undefined {
    return (
      issue && describeCode(issue.message, issue.code === 'too_big' ? { max: issue.maximum } : {})
    );
  }

  function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) return t('common.errorTitle');
    if (!error.detail) return t(`errors.request.${error.kind}`);
    const { code, params, message } = error.detail;
    return isErrorCode(code) ? describeCode(code, params) : message;
  }

  return { describeCode, describeIssue, describeError };
}
