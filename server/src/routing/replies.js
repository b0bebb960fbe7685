import { fields } from '@dayround/domain';

import { described, integer, number, string } from '../http/replies.js';

export const routeReply = fields.shape({
  ids: fields.listOf(string),
  distanceM: described('The sum of the straight legs', number),
  durationMin: described('An estimate of the time at the wheel', integer),
});
