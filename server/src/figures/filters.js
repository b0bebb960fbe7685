import { fields } from '@dayround/domain';

const { id } = fields;

/** What figures, their explanations and exports are narrowed by. */
export const filters = {
  cycleId: id,
  repId: {
    ...id,
    title: 'Representative',
    description:
      'A representative, or a manager for their team; left out for all the caller sees. ' +
      'A team is its members today, for an ended cycle too',
  },
  productId: id,
};
