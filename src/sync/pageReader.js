import { LIMITS } from '@dayround/domain';
import attempt from 'lodash/attempt';
import noop from 'lodash/noop';

import { selectCarriedTeamId, selectCursor } from '../selectors';
import { nextTurn } from '../utilities';
import { createBatchSizer } from './batchSize';
import { PULL_REPLY, checkedReply } from './replies';

const parsed = text => attempt(JSON.parse, text);

const leavingPageUnparsed = (text, headers, status) =>
  status === 200 ? { text, next: headers['x-next-page'] } : parsed(text);

/**
 * Returns `readPages(position, onPage)`, which hands over each page from `position()` to the last.
 * The server prepares a page while the phone parses and stores the one before it.
 */
export const createPageReader = ({ store, api, clock, signal }) => {
  const sized = createBatchSizer(LIMITS.recordsPerPull, clock);

  const request = ({ since, view }) =>
    sized(limit => {
      const { seen } = selectCursor(store.getState());
      const query = { since, view, seen, team: selectCarriedTeamId(store.getState()), limit };
      return api.get('/sync', query, { signal, transformResponse: leavingPageUnparsed });
    });

  return async (position, onPage) => {
    let coming = request(position());
    while (coming) {
      const { text, next } = await coming;
      const [since, view] = next?.split(' ') ?? [];
      coming = view && request({ since, view });
      if (coming) {
        // Its failure counts only once this page is in.
        coming.catch(noop);
        await nextTurn();
      }
      const page = checkedReply(PULL_REPLY, parsed(text));
      onPage({ ...page, startsOver: page.reset || !position().since });
      coming ??= page.more && request(position());
    }
  };
};
