import type { Error as ErrorBody } from '@baton/contracts';

/** A failed request. `status` is null if no response arrived: no network, a timeout or an abort. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly body: Partial<ErrorBody>;

  constructor(status: number | null, body: Partial<ErrorBody> = {}) {
    super(body.message ?? `The request failed with status ${String(status)}.`);
    this.status = status;
    this.body = body;
  }

  get isUnreachable(): boolean {
    return this.status === null || this.status >= 500;
  }

  get code(): string {
    return this.isUnreachable ? 'unreachable' : (this.body.code ?? 'unknown');
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Resolves to null if `request` fails with `code`. Any other failure still rejects. */
export async function ignoreErrorCode<Result>(
  code: string,
  request: Promise<Result>
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) !== code) {
      throw error;
    }
    return null;
  }
}
