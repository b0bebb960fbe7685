import { derivedId } from '../ids.js';

const keyOf = ({ repId, productId }) => `${repId} ${productId}`;

/**
 * Gives `cycle` the targets of another cycle that it lacks, leaving out people who are no longer
 * active representatives and products that are no longer on offer. As a rule rather than a batch of
 * changes, it is right even from a phone that is offline or carries only one team.
 */
export const copyTargets = (world, fromCycleId, { id: cycleId, companyId }) => {
  const present = new Set(world.find('target', { cycleId }).map(keyOf));
  const isWanted = target => {
    const { active, role } = world.get('user', target.repId);
    const { retired, isCompetitor } = world.get('product', target.productId);
    return active && role === 'rep' && !retired && !isCompetitor && !present.has(keyOf(target));
  };
  world
    .find('target', { cycleId: fromCycleId })
    .filter(isWanted)
    .forEach(({ repId, productId, visitTarget, unitTarget }) => {
      const id = derivedId('target', repId, productId, cycleId);
      world.put('target', { id, companyId, repId, productId, cycleId, visitTarget, unitTarget });
    });
};
