import { VISIT_OUTCOMES, dayIn } from '@dayround/domain';
import lowerCase from 'lodash/lowerCase.js';
import sortBy from 'lodash/sortBy.js';

import { readFigures } from '../figures/read.js';
import { column, field, startSheet } from './sheet.js';

const sheetOf = (name, items, columns) => {
  const { sheet, add } = startSheet(name, columns.flat());
  add(items);
  return sheet;
};

/** A ratio beside its two parts, from which totals across rows can be worked out. */
const fraction = (name, part, whole, ratio) => [
  column(part, item => item[name].part, 'number'),
  column(whole, item => item[name].whole, 'number'),
  column(ratio, item => item[name].ratio, 'percent'),
];

const coverage = fraction('coverage', 'Physicians visited', 'Physicians', 'Coverage');

const activity = [
  field('Visits', 'visits', 'number'),
  field('Orders', 'orders', 'number'),
  field('Units', 'units', 'number'),
  column('Ratings', ({ rating }) => rating.whole, 'number'),
  column('Average rating', ({ rating }) => rating.ratio, 'decimal'),
];

/** The dashboard's figures, a sheet for each of its parts. */
export const figureSheets = async (services, caller, query) => {
  const { setup, viewer } = caller;
  const figures = await readFigures(services, caller, query);
  const cycle = setup.get('cycle', query.cycleId);
  const head = setup.get('user', query.repId) ?? (viewer.isAdmin ? viewer.company : viewer.user);
  const today = dayIn(services.clock.now(), viewer.company.timeZone);
  const reps = Object.entries(figures.coverageByRep).map(([id, reached]) => ({
    name: setup.get('user', id)?.name,
    coverage: reached,
  }));

  return [
    sheetOf(
      'Summary',
      [{ ...figures, ...cycle }],
      [
        column('Figures of', () => head.name),
        head.role === 'manager' ? column('Team as of', () => today, 'day') : [],
        field('Cycle', 'name'),
        field('From', 'start', 'day'),
        field('To', 'end', 'day'),
        coverage,
        VISIT_OUTCOMES.map(outcome =>
          column(`Visits ${lowerCase(outcome)}`, ({ visits }) => visits[outcome], 'number')
        ),
      ]
    ),
    sheetOf('Coverage', sortBy(reps, 'name'), [field('Representative', 'name'), coverage]),
    sheetOf('Frequency', figures.classes, [
      field('Class', 'class', 'word'),
      fraction('attainment', 'Valid visits', 'Required visits', 'Attainment'),
      fraction('atFrequency', 'Physicians at frequency', 'Physicians', 'At frequency'),
    ]),
    sheetOf('Products', figures.products, [
      field('Product', 'name'),
      field('Line', 'line'),
      activity,
      fraction('visitTarget', 'Visit actual', 'Visit target', 'Of visit target'),
      fraction('unitTarget', 'Unit actual', 'Unit target', 'Of unit target'),
      fraction('share', 'Own prescriptions', 'Category prescriptions', 'Market share'),
    ]),
    sheetOf('Product lines', figures.lines, [field('Line', 'line'), activity]),
    sheetOf('Feedback', figures.weeks, [
      field('Week of', 'start', 'day'),
      [1, 2, 3, 4, 5].map(rating =>
        column(`Rated ${rating}`, ({ counts }) => counts[rating - 1], 'number')
      ),
    ]),
  ];
};
