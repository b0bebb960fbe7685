import pickBy from 'lodash/pickBy.js';

import { derivedId, newId } from '../ids.js';
import { schemaErrors } from '../validation.js';
import { company } from './company.js';
import { competitorNews } from './competitorNews.js';
import { cycle } from './cycle.js';
import { cyclePlan } from './cyclePlan.js';
import { handover } from './handover.js';
import { marketShareEntry } from './marketShareEntry.js';
import { message } from './message.js';
import { orderRequest } from './orderRequest.js';
import { pharmacy } from './pharmacy.js';
import { physician } from './physician.js';
import { product } from './product.js';
import { target } from './target.js';
import { territory } from './territory.js';
import { thread } from './thread.js';
import { threadRead } from './threadRead.js';
import { user } from './user.js';
import { visit } from './visit.js';

export const DEFINITIONS = {
  company,
  territory,
  user,
  product,
  cycle,
  physician,
  pharmacy,
  handover,
  cyclePlan,
  visit,
  orderRequest,
  target,
  marketShareEntry,
  competitorNews,
  thread,
  message,
  threadRead,
};

export const RECORD_TYPES = Object.keys(DEFINITIONS);
export const SETUP_TYPES = RECORD_TYPES.filter(type => DEFINITIONS[type].isSetup);

export const canSee = (viewer, type, record) =>
  DEFINITIONS[type].audiences(record).some(viewer.isIn);

export const isCarriedBy = (viewer, type, record) =>
  DEFINITIONS[type].audiences(record).some(audience => viewer.carriedAudiences.has(audience));

/** A stored record without the server's bookkeeping. */
export const withoutFieldTimes = ({ fieldTimes, ...record }) => record;

/** A stored record as the viewer may receive it, or undefined if they may not. */
export const shownTo = (viewer, type, record) => {
  if (!record || !canSee(viewer, type, record)) return undefined;
  const shown = withoutFieldTimes(record);
  return DEFINITIONS[type].redact?.(shown, viewer) ?? shown;
};

/** The id for a new record: the same on every phone where the type has a natural key. */
export const idForNew = (type, fields, viewer) => {
  const key = DEFINITIONS[type].naturalKey?.(fields, viewer);
  return key ? derivedId(type, ...Object.values(key)) : newId();
};

/** A message for each of a form's values that the server would refuse. */
export const formErrors = (type, values) => ({
  ...pickBy(DEFINITIONS[type].errors(values)),
  ...schemaErrors(DEFINITIONS[type].formSchema, values),
});
