import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {codeTextSchema} from '../http/schemas.ts';
import {renderHtml} from './renderHtml.ts';
import {formatServerNote} from './templates.ts';

export const linkRoutes = [
  // Mail clients remove links with a custom scheme, so mail links to this page instead. It reads
  // no token, because mail scanners open links before the recipient does.
  defineRoute({
    method: 'get',
    path: '/links/:purpose',
    operationId: 'getLinkPage',
    summary: 'Show the page that opens a mailed link in the app',
    access: 'public',
    params: z.object({purpose: z.enum(['magic', 'reset', 'confirm', 'invite'])}),
    query: z.object({token: codeTextSchema}),
    responses: {200: {contentType: 'text/html'}},
    handler({context, params, query, response}) {
      const parameters = new URLSearchParams({
        token: query.token,
        server: context.config.PUBLIC_URL,
      });
      response.send(
        renderHtml({
          heading: 'Continue in the app',
          introduction: 'This button works on a phone that has Packrun installed.',
          action: {
            label: 'Open Packrun',
            url: `packrun://${params.purpose}?${parameters.toString()}`,
          },
          footnotes: [
            'Not on your phone? Open Packrun there and type the code from the e-mail.',
            formatServerNote(context.config.PUBLIC_URL),
          ],
        }),
      );
    },
  }),
];
