import { canSee, ensure, fields } from '@dayround/domain';

import { pageOf } from '../http/recordSchemas.js';
import { beforeSchema, pageBefore } from '../store/pageBefore.js';

const options = {
  config: { access: 'signedIn' },
  schema: {
    summary: "Read a thread's messages, newest first",
    params: fields.shape({ id: fields.id }),
    querystring: fields.shape({ before: beforeSchema }, []),
    response: { 200: pageOf('message') },
  },
};

export const messagesRoutes = async (app, { services: { store } }) => {
  app.get('/threads/:id/messages', options, async ({ caller: { viewer }, params, query }) => {
    const companyId = viewer.company.id;
    const [thread] = await store.find('thread', { companyId, id: params.id });
    // Someone else's thread looks like a missing one, so nobody learns who talks to whom.
    ensure(thread && canSee(viewer, 'thread', thread), 'notFound');
    return pageBefore(store, 'message', { companyId, threadId: thread.id }, 'sentAt', query.before);
  });
};
