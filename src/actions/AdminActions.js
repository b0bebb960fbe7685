import { RecordActions } from './RecordActions';

/**
 * Gives each representative the same `numbers`. Each change names its target in full, so it lands
 * on the right one whether or not this phone carries it.
 */
const setTargets = (repIds, { productId, cycleId }, numbers) =>
  RecordActions.saveAll(
    repIds.map(repId => ({ type: 'target', fields: { repId, productId, cycleId, ...numbers } }))
  );

const removeTargets = targets =>
  RecordActions.saveAll(targets.map(({ id }) => ({ type: 'target', id, remove: true })));

const copyTargets = (fromCycleId, cycleId) =>
  RecordActions.update('cycle', cycleId, { copyTargetsFrom: fromCycleId });

const handOver = (fromRepId, toRepId) => RecordActions.create('handover', { fromRepId, toRepId });

export const AdminActions = { setTargets, removeTargets, copyTargets, handOver };
