import { AUDIENCE } from '@dayround/domain';

/**
 * Hears the commits of every server process, and nudges those of this process's phones that each
 * concerns. A phone is `{ caller, nudge(stamp), readmit() }`.
 */
export const openSwitchboard = async ({ store, setupAt, log }) => {
  const phonesOf = new Map();

  // Set-up records go to the whole company, and a change to them can change who may hear what.
  const nudgeCompany = async (phones, companyId, stamp) => {
    const [clock] = await store.find('clock', { companyId });
    // Loaded once here, rather than by every phone at the same moment.
    await setupAt(store, clock);
    phones.forEach(phone =>
      phone.caller.clock.setupStamp === clock.setupStamp ? phone.nudge(stamp) : phone.readmit()
    );
  };

  const close = await store.listen(({ companyId, stamp, audiences }) => {
    const phones = phonesOf.get(companyId);
    if (!phones?.size) return;
    if (audiences.includes(AUDIENCE.company)) {
      nudgeCompany(phones, companyId, stamp).catch(err => log.warn({ err }, 'A nudge was lost'));
      return;
    }
    phones.forEach(({ caller, nudge }) => {
      if (audiences.some(audience => caller.viewer.carriedAudiences.has(audience))) nudge(stamp);
    });
  });

  const companyOf = ({ caller }) => caller?.session.companyId;
  return {
    join: phone =>
      phonesOf.set(companyOf(phone), (phonesOf.get(companyOf(phone)) ?? new Set()).add(phone)),
    leave: phone => phonesOf.get(companyOf(phone))?.delete(phone),
    close,
  };
};
