import { DEFINITIONS, idForNew, newId, shiftChange, startBatch, toIso } from '@dayround/domain';
import attempt from 'lodash/attempt';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import isError from 'lodash/isError';
import pick from 'lodash/pick';

import {
  selectClockOffset,
  selectRecord,
  selectRefusals,
  selectSyncedAt,
  selectWorld,
} from '../selectors';
import { SyncActions } from './SyncActions';

const previewBatch = state =>
  startBatch({ world: selectWorld(state), userId: state.userId, isPreview: true });

/**
 * Queues edits, each `{ type, id?, fields }` or `{ type, id, remove: true }`, and returns their
 * record ids. If the rules refuse any, it throws that Problem and queues none.
 */
const saveAll =
  (edits, { isTyping = false, replacedId } = {}) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const offset = selectClockOffset(state);
    const batch = previewBatch(state);

    const changes = edits.map(({ type, id, fields, remove }) => {
      const recordId = id ?? idForNew(type, fields, batch.currentViewer());
      const change = {
        id: newId(),
        type,
        recordId,
        at: toIso(clock.now()),
        after: state.database[type].get(recordId)?.updatedAt,
        syncedAt: toIso(selectSyncedAt(state) ?? 0),
        ...(remove ? { remove } : { fields: cloneDeep(fields) }),
      };
      const landed = batch.apply(shiftChange(change, offset), toIso(clock.now() + offset));
      return { ...change, recordId: landed.recordId };
    });

    if (changes.length) dispatch(SyncActions.queued({ changes, isTyping, replacedId }));
    return changes.map(({ recordId }) => recordId);
  };

const create = (type, fields) => dispatch => dispatch(saveAll([{ type, fields }]))[0];

/**
 * Queues only the `values` that differ from the record, each with any field that it merges with.
 * With `isTyping`, successive calls for one record share a change until it is sent.
 */
const update =
  (type, id, values, { isTyping = false } = {}) =>
  (dispatch, getState) => {
    const state = getState();
    const record = selectRecord(state, type, id);
    const changed = Object.keys(values).filter(field => !isEqual(values[field], record?.[field]));
    if (!changed.length) return;
    const pairs = DEFINITIONS[type].pairs.filter(pair => pair.some(half => changed.includes(half)));
    const fields = pick({ ...record, ...values }, changed, ...pairs);

    const typed = isTyping ? state.database.outbox.get(state.sync.typingChangeId) : undefined;
    const replaced = typed?.recordId === id ? typed : undefined;
    dispatch(
      saveAll([{ type, id, fields: { ...replaced?.fields, ...fields } }], {
        isTyping,
        replacedId: replaced?.id,
      })
    );
  };

const remove = (type, id) => saveAll([{ type, id, remove: true }]);

/** Sends a refused change again, for when its cause has been put right. */
const retry =
  ({ change }) =>
  dispatch => {
    dispatch(SyncActions.queued({ changes: [{ ...change, id: newId(), isResent: undefined }] }));
    dispatch(SyncActions.refusalDiscarded(change.id));
  };

/**
 * After a restore, a resent change can arrive before the record that it needs, which another phone
 * has yet to resend. This sends each such change once more when that record is back.
 */
const retryResent = () => (dispatch, getState) =>
  selectRefusals(getState())
    .filter(({ change }) => change.isResent)
    .forEach(refusal => {
      const batch = previewBatch(getState());
      if (!isError(attempt(batch.apply, refusal.change, refusal.change.at)))
        dispatch(retry(refusal));
    });

export const RecordActions = { saveAll, create, update, remove, retry, retryResent };
