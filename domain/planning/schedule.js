// The planner's working copy of a cycle. It runs hot on a phone's interpreter, hence the plain loops.
//   day:   { date, route: [visit], load, least, most }, where `load` also counts unrouted visits
//   visit: { node, day, isMovable, gap, siblings: [the same physician's other visits] }
// Nodes index the distance table, and node 0 is where every day starts. During a trial, a changed
// day has its earlier route as `keptRoute`, and a removed visit its earlier day as `keptDay`.

const OPEN_DAYS_TRIED = 6;
// Work is counted in places tried. These steps take about as long as so many.
const WORK_PER_DAY = 5;
const WORK_PER_VISIT = 40;

/** How far a `load` is outside a day's limits, where each visit further out counts for more. */
export const strainAt = ({ least, most }, load) => {
  const outside = load > most ? load - most : least - load;
  return outside > 0 ? (outside * (outside + 1)) / 2 : 0;
};

/** What one more visit adds to a day's strain: above 0 past its `most`, below 0 under its `least`. */
const strainOfAdding = ({ load, least, most }) => {
  if (load >= most) return load - most + 1;
  return load < least ? load - least : 0;
};

/** Whether a visit would keep its gap from its siblings on `day`. */
export const keepsGap = ({ siblings, gap }, { date }) => {
  for (let index = 0; index < siblings.length; index += 1) {
    const { day } = siblings[index];
    if (day !== null && day.date - date < gap && date - day.date < gap) return false;
  }
  return true;
};

/** Gives each of `days` the route at the same index of `routes`. */
export const assignRoutes = (days, routes) => {
  for (const [index, day] of days.entries()) {
    day.load += routes[index].length - day.route.length;
    day.route = routes[index];
    for (const visit of day.route) visit.day = day;
  }
};

/** Takes visits out of days and puts them back, as a trial that is then kept or undone. */
export class Schedule {
  constructor(days, table) {
    this.days = days;
    this.table = table;
    this.setPrices(0, 0);
    this.work = 0;
    this.turn = 0;
    this.touched = [];
    this.keep();
  }

  /** A unit of strain costs `strainM`. A place that costs only `trifleM` is taken without more ado. */
  setPrices(strainM, trifleM) {
    this.strainM = strainM;
    this.trifleM = trifleM;
  }

  keep() {
    const { days } = this;
    this.openDays = [];
    this.strain = 0;
    /** The part of the strain that is above the days' limits. */
    this.surplus = 0;
    for (let index = 0; index < days.length; index += 1) {
      const day = days[index];
      if (day.load < day.most) this.openDays.push(day);
      if (day.load < day.least) this.strain += strainAt(day, day.load);
      else if (day.load > day.most) this.surplus += strainAt(day, day.load);
    }
    this.strain += this.surplus;
    this.keptStrain = this.strain;
    this.keptSurplus = this.surplus;
    this.startTrial();
  }

  undo() {
    const { touched, removed } = this;
    for (let index = 0; index < touched.length; index += 1) {
      const day = touched[index];
      day.load += day.keptRoute.length - day.route.length;
      day.route = day.keptRoute;
    }
    for (let index = 0; index < removed.length; index += 1)
      removed[index].day = removed[index].keptDay;
    this.strain = this.keptStrain;
    this.surplus = this.keptSurplus;
    this.startTrial();
  }

  startTrial() {
    for (let index = 0; index < this.touched.length; index += 1)
      this.touched[index].keptRoute = null;
    this.touched = [];
    this.removed = [];
    // A trial tries the days that it touches, and a few of those with room, which take turns.
    this.turn += OPEN_DAYS_TRIED;
    if (this.turn >= this.openDays.length) this.turn = 0;
    this.candidates = this.openDays.slice(this.turn, this.turn + OPEN_DAYS_TRIED);
    this.addedM = 0;
  }

  /** The day, ready to be changed in this trial. */
  touch(untouched) {
    const day = untouched;
    if (day.keptRoute === null) {
      day.keptRoute = day.route;
      day.route = day.route.slice();
      this.touched.push(day);
      if (!this.candidates.includes(day)) this.candidates.push(day);
    }
    return day;
  }

  /** Takes the movable visits out of `count` places in a row of one day's route. */
  removeRun(from, first, count) {
    const { table } = this;
    const day = this.touch(from);
    const { route } = day;
    for (let place = first + count - 1; place >= first; place -= 1) {
      const visit = route[place];
      if (visit.isMovable) {
        route.splice(place, 1);
        const before = place > 0 ? route[place - 1].node : 0;
        const row = table[visit.node];
        this.addedM -= row[before];
        if (place < route.length)
          this.addedM -= row[route[place].node] - table[before][route[place].node];
        day.load -= 1;
        const strain = strainOfAdding(day);
        this.strain -= strain;
        if (strain > 0) this.surplus -= strain;
        visit.keptDay = day;
        visit.day = null;
        this.removed.push(visit);
        this.work += WORK_PER_VISIT;
      }
    }
  }

  /**
   * Puts a visit where it costs least. It gives up, and returns false, once the trial can no longer
   * come in under `budgetM`.
   */
  insert(removed, budgetM) {
    const { table, candidates, strainM, trifleM } = this;
    const visit = removed;
    const row = table[visit.node];
    let bestCost = budgetM - this.addedM - this.surplus * strainM + 1;
    // While a day is under its least, a place there is worth looking for.
    const enoughM = this.strain > this.surplus ? trifleM - strainM : trifleM;
    let bestIndex = -1;
    let bestPlace = 0;

    for (let index = candidates.length - 1; index >= 0; index -= 1) {
      const day = candidates[index];
      const strainCost = strainOfAdding(day) * strainM;
      if (strainCost < bestCost && keepsGap(visit, day)) {
        const { route } = day;
        const { length } = route;
        let shortest = bestCost - strainCost;
        let before = 0;
        let toBefore = row[0];
        for (let place = 0; place < length; place += 1) {
          const { node } = route[place];
          const toNext = row[node];
          const detour = toBefore + toNext - table[before][node];
          if (detour < shortest) {
            shortest = detour;
            bestIndex = index;
            bestPlace = place;
          }
          before = node;
          toBefore = toNext;
        }
        if (toBefore < shortest) {
          shortest = toBefore;
          bestIndex = index;
          bestPlace = length;
        }
        this.work += WORK_PER_DAY + length;
        bestCost = shortest + strainCost;
        if (bestIndex >= 0 && bestCost <= enoughM) break;
      }
    }
    if (bestIndex < 0) return false;

    // The next visit is likely to be near this one, so it tries this day first.
    const bestDay = candidates[bestIndex];
    candidates[bestIndex] = candidates[candidates.length - 1];
    candidates[candidates.length - 1] = bestDay;
    const strain = strainOfAdding(bestDay);
    this.strain += strain;
    if (strain > 0) this.surplus += strain;
    this.addedM += bestCost - strain * strainM;
    this.touch(bestDay).route.splice(bestPlace, 0, visit);
    bestDay.load += 1;
    visit.day = bestDay;
    return true;
  }
}
