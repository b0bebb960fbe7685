import {
  DEFINITIONS,
  draftOver,
  ensureNoErrors,
  ensureValid,
  formErrors,
  newId,
  normaliseEmail,
} from '@dayround/domain';

import { writeRecords } from '../sync/writeRecords.js';

/** Creates a `company` with its first `admin`, and resolves to that admin. */
export const createCompany = async (services, { company, admin }) => {
  const companyId = company.id ?? newId();
  const adminId = admin.id ?? newId();
  const email = normaliseEmail(admin.email);
  const firstRecords = {
    company: { ...company, id: companyId },
    user: { ...admin, id: adminId, email, role: 'admin' },
  };

  const { draft } = await writeRecords(services, companyId, ({ settle, now }) =>
    settle(world => {
      ensureValid(
        !world.findAnywhere('user', { email }).length,
        'email',
        `${email} already has an account`
      );
      const founded = draftOver(world);
      Object.entries(firstRecords).forEach(([type, values]) => {
        const record = { ...DEFINITIONS[type].blank, ...values, companyId, updatedAt: now };
        ensureNoErrors(formErrors(type, record));
        founded.put(type, record);
      });
      return { draft: founded };
    })
  );
  return draft.get('user', adminId);
};
