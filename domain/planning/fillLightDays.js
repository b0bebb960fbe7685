import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import { assignRoutes, keepsGap } from './schedule.js';

const SHARE_OF_DRIVING_SPENT = 0.005;
const LIGHT_SHARE_OF_LOAD = 0.5;

const nodeBefore = (route, place) => (place ? route[place - 1].node : 0);

const detourM = (table, before, { node }, after) =>
  table[before][node] + (after ? table[node][after.node] - table[before][after.node] : 0);

const cheapestMoveTo = (light, days, table) => {
  let best = { addedM: Infinity };
  const consider = (visit, index, route) => {
    if (!visit.isMovable || !keepsGap(visit, light)) return;
    const savedM = detourM(table, nodeBefore(route, index), visit, route[index + 1]);
    for (let place = 0; place <= light.route.length; place += 1) {
      const addedM =
        detourM(table, nodeBefore(light.route, place), visit, light.route[place]) - savedM;
      if (addedM < best.addedM) best = { addedM, visit, place };
    }
  };
  days.filter(({ load }) => load > light.load + 1).forEach(({ route }) => route.forEach(consider));
  return best;
};

/** Moves visits from full days to the lightest ones, for as long as that adds next to no driving. */
export const fillLightDays = async ({ days, table, level, pause }) => {
  const lengthM = ({ route }) =>
    route.reduce((total, { node }, place) => total + table[nodeBefore(route, place)][node], 0);
  let spareM = SHARE_OF_DRIVING_SPENT * sumBy(days, lengthM);

  const hopeful = new Set(days);
  while (hopeful.size) {
    const light = minBy([...hopeful], 'load');
    if (light.load >= LIGHT_SHARE_OF_LOAD * level) return;
    await pause();
    const { addedM, visit, place } = cheapestMoveTo(light, days, table);
    if (addedM > spareM) hopeful.delete(light);
    else {
      spareM -= addedM;
      const filled = [...light.route.slice(0, place), visit, ...light.route.slice(place)];
      assignRoutes([visit.day, light], [visit.day.route.filter(other => other !== visit), filled]);
    }
  }
};
