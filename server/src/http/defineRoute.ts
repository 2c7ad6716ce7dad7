import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {MemberAuth, UserAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import type {Permission} from '../domain/index.ts';

/** Anyone, a signed-in user, an active member, or an active member whose role has a permission. */
export type RouteAccess = 'public' | 'user' | 'member' | {permission: Permission};

/** A JSON schema, `null` for no content, or a content type that the handler writes by itself. */
export type ResponseDefinition = z.ZodType | null | {contentType: string};

type Responses = Record<number, ResponseDefinition>;

type AuthOf<Access> = Access extends 'public'
  ? undefined
  : Access extends 'user'
    ? UserAuth
    : MemberAuth;

type BodyOf<Definition> = Definition extends z.ZodType ? z.output<Definition> : void;

type SuccessBodyOf<Definitions extends Responses> = BodyOf<
  Definitions[keyof Definitions & (200 | 201 | 202 | 204)]
>;

export interface RouteInput<Auth, Params, Query, Body> {
  context: ServerContext;
  auth: Auth;
  params: Params;
  query: Query;
  body: Body;
  /** The unparsed body of a `rawBody` route, or the file of an `upload` route. Otherwise empty. */
  content: Buffer;
  request: Request;
  response: Response;
}

interface RouteOptions {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/orders/:id`. */
  path: string;
  operationId: string;
  summary: string;
  /** Counts towards RATE_LIMIT_PER_IP. For routes that check a guessable secret or send mail. */
  isRateLimited?: boolean;
  /** Size limit of the body or uploaded file. */
  maxBodyBytes?: number;
  /** Reads a body of these content types into `content`. `schema` only documents it. */
  rawBody?: {contentTypes: string[]; schema?: z.ZodType};
  /** Reads one multipart file into `content`. `body` validates the other form fields. */
  upload?: {fieldName: string};
}

export interface Route extends RouteOptions {
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The handler's result is sent with the lowest status. */
  responses: Responses;
  handler(input: RouteInput<unknown, unknown, unknown, unknown>): unknown;
}

/** Declares a route once for request validation, handler types and the OpenAPI document. */
export function defineRoute<
  const Access extends RouteAccess,
  Definitions extends Responses,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
>(
  route: RouteOptions & {
    access: Access;
    params?: Params;
    query?: Query;
    body?: Body;
    responses: Definitions;
    handler(
      input: RouteInput<AuthOf<Access>, z.output<Params>, z.output<Query>, z.output<Body>>,
    ): SuccessBodyOf<Definitions> | Promise<SuccessBodyOf<Definitions>>;
  },
): Route {
  return route;
}
