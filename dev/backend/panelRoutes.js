/** What the browser host's panel asks of the server: its clock, and the last mail it sent. */
export const panelRoutes = async (app, { clock, mailbox }) => {
  const options = { config: { access: 'public' } };
  const state = () => ({ aheadMs: clock.aheadMs, mail: mailbox.at(-1) });
  app.get('/dev/panel', options, async () => state());
  app.post('/dev/panel', options, async ({ body }) => {
    clock.advance(body.advanceMs);
    return state();
  });
};
