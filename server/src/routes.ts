import type {z} from 'zod';
import {sessionRoutes} from './auth/sessionRoutes.ts';
import {businessRoutes} from './business/routes.ts';
import {healthRoutes} from './health/routes.ts';
import type {Route} from './http/defineRoute.ts';

export const routes: Route[] = [...healthRoutes, ...sessionRoutes, ...businessRoutes];

/** Named schemas that belong in the OpenAPI document although no route uses them. */
export const componentSchemas: z.ZodType[] = [];
