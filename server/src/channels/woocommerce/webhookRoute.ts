import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';
import {decryptText} from '../../auth/encryption.ts';
import type {ServerContext} from '../../context.ts';
import {DomainError, MAX_NAME_LENGTH} from '../../domain/index.ts';
import {defineRoute} from '../../http/defineRoute.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {findActiveConnection, type ActiveConnection} from '../connections.ts';
import {insertDelivery, MAX_DELIVERY_BYTES} from '../deliveries.ts';
import {publishIntakeUpdate} from '../publishIntakeUpdate.ts';
import {processDelivery} from './processDelivery.ts';

function isValidSignature(secret: string, content: Buffer, signature: string): boolean {
  const expected = createHmac('sha256', secret).update(content).digest();
  const received = Buffer.from(signature, 'base64');
  return received.length === expected.length && timingSafeEqual(received, expected);
}

/** A mistyped secret would otherwise lose every order without a sign in the app. */
async function recordSignatureResult(
  context: ServerContext,
  connection: ActiveConnection,
  isValid: boolean,
): Promise<void> {
  const wasValid = connection.signature_failed_at === null;
  if (isValid !== wasValid) {
    await context.database
      .updateTable('channel_connections')
      .set('signature_failed_at', isValid ? null : new Date().toISOString())
      .where('id', '=', connection.id)
      .execute();
    publishIntakeUpdate(context, connection.business_id);
  }
}

/** Order ids belong to the site, so a second connection to it repeats none of its orders. */
function getSource(request: Request, connectionId: string): string {
  const site = request.get('X-WC-Webhook-Source')?.replace(/^https?:\/\/(www\.)?/, '');
  return `woocommerce:${site?.slice(0, MAX_NAME_LENGTH) ?? connectionId}`;
}

export const webhookRoute = defineRoute({
  method: 'post',
  path: '/webhooks/woocommerce/:id',
  operationId: 'receiveWooCommerceWebhook',
  summary: 'Receive a WooCommerce order webhook, signed in X-WC-Webhook-Signature',
  access: 'public',
  params: idParamsSchema,
  rawBody: {contentTypes: ['application/json', 'application/x-www-form-urlencoded']},
  maxBodyBytes: MAX_DELIVERY_BYTES,
  responses: {200: null},
  async handler({context, params, request, content}) {
    const connection = await findActiveConnection(context.database, 'id', params.id);
    if (!connection?.encrypted_webhook_secret) {
      throw new DomainError('not_found', `Connection ${params.id} does not exist`);
    }
    // Saving a webhook sends this unsigned ping.
    if (/^webhook_id=\d+$/.test(content.toString())) {
      return;
    }
    const secret = await decryptText(context.keys, connection.encrypted_webhook_secret);
    const isValid = isValidSignature(secret, content, request.get('X-WC-Webhook-Signature') ?? '');
    await recordSignatureResult(context, connection, isValid);
    if (!isValid) {
      throw new DomainError('unauthenticated', 'X-WC-Webhook-Signature does not match the body');
    }
    const deliveryId = await insertDelivery(context.database, connection, {
      source: getSource(request, connection.id),
      topic: request.get('X-WC-Webhook-Topic') ?? '',
      body: content,
    });
    await processDelivery(context, connection, deliveryId);
  },
});
