import { z } from 'zod';

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A segment such as `:coachId` is a field of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'signedIn' | 'subscriber' | 'coach';
  /** Without it, a suspended user gets `account_suspended` unless `access` is `public`. */
  allowsSuspendedUser?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
};

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: each request part that `T` declares. */
export type EndpointInput<T extends Endpoint> = {
  [Part in RequestPart & keyof T]: z.input<T[Part]>;
};

/** What a handler receives: the same parts after parsing. */
export type ParsedInput<T extends Endpoint> = {
  [Part in RequestPart & keyof T]: z.output<T[Part]>;
};

export type EndpointResponse<T extends Endpoint> = z.output<T['response']>;

export function defineEndpoint<const T extends Endpoint>(endpoint: T): T {
  return endpoint;
}

/** Every response is JSON, so a client cannot mistake a captive portal's page for a success. */
export const emptyResponseSchema = z.object({});
