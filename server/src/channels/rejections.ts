import {DomainError} from '../domain/index.ts';

/** An invalid delivery. The message is for the store's developer, and `reason` is user text. */
export class RejectionError extends DomainError {
  readonly reason: string;

  constructor(message: string, reason: string) {
    super('validation_failed', message);
    this.reason = reason;
  }
}

/** Whether the fault is in the delivery itself, so that trying it again cannot help. */
export function isInvalidDelivery(error: unknown): error is DomainError {
  return error instanceof DomainError && error.code === 'validation_failed';
}

export function assertCurrency(currency: string, expectedCurrency: string): void {
  if (currency !== expectedCurrency) {
    throw new RejectionError(
      `currency must be ${expectedCurrency}, received ${currency}`,
      `It is in ${currency}, and your business uses ${expectedCurrency}.`,
    );
  }
}
