import { Problem, fields } from '@dayround/domain';

const options = {
  config: { access: 'public' },
  schema: {
    summary: 'Whether the server can reach its database',
    response: { 200: fields.shape({ status: fields.oneOf(['ok']) }) },
  },
  logLevel: 'warn',
};

export const healthRoutes = async (app, { services }) => {
  app.get('/health', options, async () => {
    await services.store.find('clock', {}, { limit: 1 }).catch(() => {
      throw new Problem('unavailable');
    });
    return { status: 'ok' };
  });
};
