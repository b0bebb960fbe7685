export { coverageByRep } from './coverage.js';
export { FIGURES, startExplanation } from './explanation.js';
export { frameFigures } from './frame.js';
export { OUTCOMES, VISIT_OUTCOMES, isCounted } from './outcomes.js';
export { FIGURE_TYPES, feedTally, finishTally } from './tallies.js';
export { narrowToProduct, startFigures } from './summary.js';
