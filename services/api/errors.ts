import { t } from '@/constants/translations';
import type { ErrorReply } from '@/domain/wire/common';

/** A failed call, as plain data that can be stored and shown. */
export interface ApiFailure extends ErrorReply {
  status?: number;
  /** True when the server has definitely said no. Otherwise the call may have worked, and is worth repeating. */
  refused: boolean;
}

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.message);
  }
}

/** What to show for anything thrown by a call, or returned by RTK Query. */
export function failureOf(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.failure;
  if (typeof error === 'object' && error && 'refused' in error) return error as ApiFailure;
  return { code: 'unexpected', message: t('auth.unexpected'), refused: false };
}
