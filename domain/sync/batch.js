import { createViewer } from '../rules/access.js';
import { applyChange } from './applyChange.js';
import { draftOver } from './world.js';

const SHAPES_THE_VIEWER = ['company', 'territory', 'user'];

/**
 * Runs one user's changes through the rules, each seeing the ones before it. The server stores the
 * outcome; the phone runs the same code (`isPreview`) to show it before the server has it.
 * `isImport` lets a physician lack a pin.
 */
export const startBatch = ({ world: base, userId, isPreview = false, isImport = false }) => {
  const world = draftOver(base);
  let viewer;

  const currentViewer = () => {
    viewer ??= createViewer(world, userId);
    return viewer;
  };

  const adopt = writes => {
    world.apply(writes);
    if (writes.some(({ type }) => SHAPES_THE_VIEWER.includes(type))) viewer = null;
  };

  return {
    world,
    currentViewer,
    adopt,
    /**
     * Applies all of a change, or throws a Problem and applies none of it. Returns the `recordId`
     * that it landed on and its `writes`, as `[{ type, id, record }]`.
     */
    apply: (change, now) => {
      const outcome = applyChange(
        { world, viewer: currentViewer(), now, isPreview, isImport },
        change
      );
      adopt(outcome.writes);
      return outcome;
    },
  };
};
