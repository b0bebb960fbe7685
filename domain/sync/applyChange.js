import lowerCase from 'lodash/lowerCase.js';
import pick from 'lodash/pick.js';

import { toIso } from '../dates.js';
import { isDerivedId } from '../ids.js';
import { ensure, ensureValid } from '../problems.js';
import { DEFINITIONS, canSee, idForNew } from '../records/definitions.js';
import { withHistory } from '../rules/history.js';
import { ensureNoErrors, ensureSchema } from '../validation.js';
import { mergeFields, writeTimeOf } from './mergeFields.js';
import { ensureReferences, referredRecord, typesReferringTo } from './references.js';
import { draftOver } from './world.js';

const isWhole = ({ type, fields }) =>
  DEFINITIONS[type].required.every(field => fields?.[field] !== undefined);

// Anyone can work out a derived id, so nobody may occupy one that is meant for another key, or
// learn from the refusal whether it is in use. A record that can be deleted may simply be gone.
const mayUseId = (viewer, change) => {
  const { type, recordId, fields = {} } = change;
  const { naturalKey, remove } = DEFINITIONS[type];
  if (!naturalKey || !isDerivedId(recordId) || (remove && !isWhole(change))) return true;
  return recordId === idForNew(type, fields, viewer);
};

/** The id and stored record that a change lands on. */
const locate = ({ world, viewer }, change) => {
  const { type, recordId, fields } = change;
  const { naturalKey, claim } = DEFINITIONS[type];
  let stored = world.get(type, recordId);

  const claimedId = stored && fields && claim?.({ world, viewer, stored, fields });
  if (claimedId) return { id: claimedId, stored: world.get(type, claimedId) };

  const key = !stored && fields && naturalKey?.(fields, viewer);
  if (key && !Object.values(key).includes(undefined)) [stored] = world.find(type, key);
  ensure(stored ? canSee(viewer, type, stored) : mayUseId(viewer, change), 'notYours');
  return { id: stored?.id ?? recordId, stored };
};

const writeRecord = (context, change, { id, stored }) => {
  const { world, viewer } = context;
  const { type, fields } = change;
  const definition = DEFINITIONS[type];
  ensure(stored || isWhole(change) || !change.after, 'gone');

  const time = writeTimeOf(change, stored?.fieldTimes);
  const base = stored ?? {
    id,
    companyId: viewer.user.companyId,
    fieldTimes: null,
    updatedAt: null,
    ...definition.blank,
  };
  const merged = mergeFields(definition, base, change, time);
  const key = definition.naturalKey?.(merged, viewer);
  if (key) Object.assign(merged, stored ? pick(stored, Object.keys(key)) : key);

  ensureSchema(definition.recordSchema, merged);
  ensureNoErrors(definition.errors(merged));
  ensureReferences(world, type, merged, stored);

  const edit = { stored, merged, fields, at: toIso(time), ...context };
  const record = definition.write(edit);
  if (record === stored) return;
  world.put(type, record);
  definition.afterWrite?.(edit, record);
};

const removeRecord = (context, change, { id, stored }) => {
  const { world } = context;
  const { type } = change;
  const { remove, retire, isInUse } = DEFINITIONS[type];
  ensure(remove, 'permanent');
  if (!stored) return;
  remove({ ...context, stored });

  const [referrer] = typesReferringTo(world, type, id);
  if (referrer || isInUse?.(stored)) {
    ensureValid(
      retire,
      'id',
      `${stored.name} cannot be deleted while a ${lowerCase(referrer)} uses it`
    );
    writeRecord(context, { ...change, fields: retire }, { id, stored });
    return;
  }
  world.remove(type, id);
  if (!retire) return;
  // Kept as retired from now on, so that coming back rewrites no ended cycle.
  const record = withHistory({ ...stored, ...retire }, stored, ['archived'], {
    ...context,
    at: context.now,
  });
  world.put('deletedRecord', { id, companyId: stored.companyId, type, record });
};

/** Runs one change through the rules, leaving `context.world` untouched. See `startBatch`. */
export const applyChange = (context, change) => {
  const definition = DEFINITIONS[change.type];
  ensure(definition.allows(context.viewer), 'notAllowed');
  if (!change.remove) ensureSchema(definition.changeSchema, change.fields);

  const world = draftOver(context.world);
  const draftContext = {
    referred: (type, id) => referredRecord(world, type, id),
    ...context,
    world,
  };
  const target = locate(draftContext, change);
  (change.remove ? removeRecord : writeRecord)(draftContext, change, target);

  const stamp = write => ({
    ...write,
    record: write.record && { ...write.record, updatedAt: context.now },
  });
  return { recordId: target.id, writes: world.writes().map(stamp) };
};
