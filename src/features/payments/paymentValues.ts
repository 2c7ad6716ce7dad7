import Joi from 'joi';
import {createAmountSchema} from '../../components';
import {
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
  type ChangePayload,
  type Order,
  type PaymentMethod,
} from '../../domain';
import {formatMoney} from '../../formatting';
import type {ChangeInput} from '../../sync';
import {buildPayments} from '../orders/orderPayloads';

export interface PaymentValues {
  currency: string;
  /** Null when the customer did not pay. */
  method: PaymentMethod | null;
  amount: string;
  /** The driver who has the cash, or null when it went straight to the business. */
  cashHolderId: string | null;
}

export function createPaymentValues(cents: number, currency: string): PaymentValues {
  return {
    currency,
    method: cents > 0 ? 'cash' : null,
    amount: formatPlainAmount(cents, currency),
    cashHolderId: null,
  };
}

function getEnteredCents({amount, currency}: PaymentValues): number {
  return parseAmount(amount, currency) ?? 0;
}

export function createPaymentSchema(
  currency: string,
  maxCents = MAX_AMOUNT_CENTS,
): Joi.ObjectSchema {
  const amountSchema = createAmountSchema(currency).custom((text: string, helpers) => {
    const cents = parseAmount(text, currency) ?? 0;
    if (cents > maxCents) {
      return helpers.message({custom: `Enter at most ${formatMoney(maxCents, currency)}`});
    }
    return cents > 0 ? text : helpers.message({custom: 'Enter an amount above zero'});
  });
  return Joi.object({amount: Joi.when('method', {is: null, otherwise: amountSchema})});
}

function buildPaymentChanges(
  order: Order,
  cents: number,
  {method, cashHolderId}: PaymentValues,
): ChangePayload<'payment.record'>[] {
  return buildPayments(order.id, cents, method).map(payment => ({
    ...payment,
    holder_member_id: cashHolderId ?? undefined,
  }));
}

/** Cash beyond the amount due goes back to the customer as change, so it is not recorded. */
export function buildEnteredPayment(order: Order, values: PaymentValues): ChangeInput[] {
  const maxCents = values.method === 'cash' ? order.amount_due_cents : MAX_AMOUNT_CENTS;
  return buildPaymentChanges(order, Math.min(getEnteredCents(values), maxCents), values);
}

export function buildEnteredRefund(order: Order, values: PaymentValues): ChangeInput[] {
  const cents = getEnteredCents(values);
  return buildPaymentChanges(order, cents, values).map(payment => ({
    ...payment,
    amount_cents: -cents,
  }));
}

/** Describes the difference between `values.amount` and the amount due. */
export function describeBalance(order: Order, values: PaymentValues): string | undefined {
  const excessCents = getEnteredCents(values) - order.amount_due_cents;
  const difference = formatMoney(Math.abs(excessCents), values.currency);
  if (excessCents > 0) {
    return values.method === 'cash'
      ? `Give ${difference} change`
      : `${difference} more than is due`;
  }
  return excessCents < 0 ? `${difference} will still be due` : undefined;
}
