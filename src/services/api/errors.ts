import { isAxiosError } from 'axios';

import { translateErrorCode } from '@/i18n';

import type { ErrorResponse } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

/** An error response to a file transfer or socket event, or the same refusal made on the device. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse
  ) {
    super(`status=${status} code=${body.code}`);
  }
}

export type Refusal = ErrorResponse & { status: number };

const SERVICE_UNAVAILABLE_STATUS = 503;

const getErrorResponse = (error: unknown): Refusal | null => {
  if (error instanceof RefusalError) return { ...error.body, status: error.status };
  if (!isAxiosError(error) || !error.response) return null;
  const body = zErrorResponse.safeParse(error.response.data).data;
  return body ? { ...body, status: error.response.status } : null;
};

/** Returns the server's refusal, or null for a failure that a retry may cure. */
export const getRefusal = (error: unknown) => {
  const response = getErrorResponse(error);
  return response?.status === SERVICE_UNAVAILABLE_STATUS ? null : response;
};

export const getErrorMessage = (error: unknown) => {
  const response = getErrorResponse(error);
  return translateErrorCode(response?.code ?? 'network', response?.params);
};
