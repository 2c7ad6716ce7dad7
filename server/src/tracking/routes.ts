import {z} from 'zod';
import {DomainError, isTrackingExpired} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {codeTextSchema, idParamsSchema} from '../http/schemas.ts';
import {findOrder, readBusiness} from '../records/readRecords.ts';
import {renderExpiredPage, renderTrackingPage} from './renderPage.ts';
import {ensureTrackingToken, findTrackedOrder} from './trackingLinks.ts';
import {buildTrackingView} from './trackingView.ts';

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'X-Robots-Tag': 'noindex',
};

export const trackingRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/tracking-link',
    operationId: 'createTrackingLink',
    summary: "Return the address of an order's tracking page, the same on every call",
    access: 'member',
    params: idParamsSchema,
    responses: {200: z.object({url: z.string()})},
    async handler({context, auth, params}) {
      const order = await findOrder(context.database, auth, params.id);
      if (!order || isTrackingExpired(order, Date.now())) {
        throw new DomainError(
          'not_found',
          `order ${params.id} does not exist, or its tracking has expired`,
        );
      }
      const token = await ensureTrackingToken(context.database, order);
      return {url: `${context.config.PUBLIC_URL}/track?token=${token}`};
    },
  }),
  // The token is in the query string because the request log records paths.
  defineRoute({
    method: 'get',
    path: '/track',
    operationId: 'getTrackingPage',
    summary: "Show an order's progress to its customer",
    access: 'public',
    query: z.object({token: codeTextSchema.optional()}),
    responses: {200: {contentType: 'text/html'}, 404: {contentType: 'text/html'}},
    async handler({context, query, response}) {
      const order = await findTrackedOrder(context.database, query.token ?? '');
      response.set(PAGE_HEADERS);
      if (!order) {
        response.status(404).send(renderExpiredPage());
        return;
      }
      const business = await readBusiness(context.database, order.business_id);
      response.send(renderTrackingPage(buildTrackingView(business, order)));
    },
  }),
];
