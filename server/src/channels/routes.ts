import {channelOrderRoute} from './channelOrderRoute.ts';
import {connectionRoutes} from './connectionRoutes.ts';
import {intakeStatusRoutes} from './intakeStatusRoutes.ts';
import {matchingRoutes} from './matching/routes.ts';
import {webhookRoute} from './woocommerce/webhookRoute.ts';

export const channelRoutes = [
  ...connectionRoutes,
  channelOrderRoute,
  webhookRoute,
  ...intakeStatusRoutes,
  ...matchingRoutes,
];
