import { assignRoutes, keepsGap, strainAt } from './schedule.js';

const mayGoTo = (day, route) =>
  route.every(visit => visit.day === day || (visit.isMovable && keepsGap(visit, day)));

/** Gives two days those two routes, if the gaps allow it. Returns whether they did. */
export const tryRoutes = (schedule, days, routes) => {
  if (!mayGoTo(days[0], routes[0]) || !mayGoTo(days[1], routes[1])) return false;
  assignRoutes(days, routes);
  schedule.keep();
  return true;
};

/**
 * Has `visit` lead on to `next`, of another day, so that the two days trade the ends of their
 * routes. It is done if it costs at most `allowedM` more.
 */
export const exchangeEnds = (schedule, visit, next, allowedM) => {
  const { table, strainM } = schedule;
  const { day } = visit;
  const { day: other } = next;
  if (day === other) return;
  const cut = day.route.indexOf(visit) + 1;
  const otherCut = other.route.indexOf(next);
  const fromVisit = table[visit.node];
  const fromOther = table[otherCut ? other.route[otherCut - 1].node : 0];
  const left = day.route[cut]?.node;
  const addedM =
    fromVisit[next.node] - fromOther[next.node] + (left ? fromOther[left] - fromVisit[left] : 0);
  if (addedM > allowedM + schedule.strain * strainM) return;

  const gained = other.route.length - otherCut - (day.route.length - cut);
  const strainBefore = strainAt(day, day.load) + strainAt(other, other.load);
  const strainAfter = strainAt(day, day.load + gained) + strainAt(other, other.load - gained);
  if (addedM + (strainAfter - strainBefore) * strainM > allowedM) return;

  const routes = [
    day.route.slice(0, cut).concat(other.route.slice(otherCut)),
    other.route.slice(0, otherCut).concat(day.route.slice(cut)),
  ];
  if (!tryRoutes(schedule, [day, other], routes)) tryRoutes(schedule, [other, day], routes);
};
