import type {z} from 'zod';
import {accountRoutes} from './account/routes.ts';
import {auditRoutes} from './audits/routes.ts';
import {mailSignInRoutes} from './auth/mailSignInRoutes.ts';
import {sessionRoutes} from './auth/sessionRoutes.ts';
import {businessRoutes} from './business/routes.ts';
import {cashRoutes} from './cash/routes.ts';
import {appliedChangesRoute} from './changes/appliedChangesRoute.ts';
import {assignmentsRoute} from './changes/assignmentsRoute.ts';
import {batchRoute} from './changes/batchRoute.ts';
import {directRoutes} from './changes/directRoutes.ts';
import {changePayloadSchema} from './changes/payloadSchemas.ts';
import {channelRoutes} from './channels/routes.ts';
import {customerRoutes} from './customers/routes.ts';
import {exportRoutes} from './exports/routes.ts';
import {healthRoutes} from './health/routes.ts';
import type {Route} from './http/defineRoute.ts';
import {linkRoutes} from './mail/linkRoutes.ts';
import {importRoutes} from './imports/routes.ts';
import {orderRoutes} from './orders/routes.ts';
import {photoRoutes} from './photos/routes.ts';
import {productRoutes} from './products/routes.ts';
import {socketEventsSchema} from './realtime/events.ts';
import {reportRoutes} from './reports/routes.ts';
import {syncRoutes} from './sync/routes.ts';
import {inviteRoutes} from './team/inviteRoutes.ts';
import {memberRoutes} from './team/memberRoutes.ts';
import {trackingRoutes} from './tracking/routes.ts';

export const routes: Route[] = [
  batchRoute,
  appliedChangesRoute,
  ...directRoutes,
  assignmentsRoute,
  ...syncRoutes,
  ...orderRoutes,
  ...productRoutes,
  ...photoRoutes,
  ...auditRoutes,
  ...cashRoutes,
  ...trackingRoutes,
  ...customerRoutes,
  ...reportRoutes,
  ...importRoutes,
  ...channelRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...sessionRoutes,
  ...mailSignInRoutes,
  ...linkRoutes,
  ...accountRoutes,
  ...businessRoutes,
  ...inviteRoutes,
  ...memberRoutes,
];

/** Named schemas that belong in the OpenAPI document although no route uses them. */
export const componentSchemas: z.ZodType[] = [changePayloadSchema, socketEventsSchema];
