export { behindPace } from './calendar.js';
export { coverageByRep } from './coverage.js';
export { FIGURES, startExplanation } from './explanation.js';
export { frameFigures, scopeOf } from './frame.js';
export { OUTCOMES, VISIT_OUTCOMES, feedbackOn, isCounted, visitOutcome } from './outcomes.js';
export { FIGURE_TYPES, feedTally, finishTally } from './tallies.js';
export { narrowToProduct, startFigures } from './summary.js';
