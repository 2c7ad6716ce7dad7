import type {Order} from '../../../domain';
import {buildOrder, TEST_MEMBER_ID} from '../../../testing';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';

/** An order of the signed-in driver, out for delivery with 10.00 due unless overridden. */
export function buildStop(overrides: Partial<Order> = {}): Order {
  return buildOrder({status: 'out_for_delivery', driver_member_id: TEST_MEMBER_ID, ...overrides});
}

export function renderDriverHome(
  orders: Order[],
  options: RenderOptions = {},
): Promise<RenderedApp> {
  return renderScreen('Home', {role: 'driver', orders, ...options});
}
