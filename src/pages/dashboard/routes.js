// Its params are the query of GET /figures/explanation.
export const EXPLANATION_ROUTE = 'figureExplanation';
