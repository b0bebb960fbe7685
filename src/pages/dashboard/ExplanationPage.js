import { useMemo, useState } from 'react';

import { useHeader, useParams, usePullToSync, useSelected } from '../../hooks';
import { dashboardStrings } from '../../localization';
import { scopeNameOf, selectMe, selectRecord, selectViewer } from '../../selectors';
import { joinParts } from '../../utilities';
import { EmptyState, GoneState, OlderRecordsState, PageFrame, RowList, Type } from '../../widgets';
import { ExplanationRow } from './ExplanationRow';
import { OutcomePicker, countOn } from './OutcomePicker';
import { ReadState } from './ReadState';
import { useExplanation } from './useFigures';
import { classNameOf, lineNameOf, weekNameOf } from './wording';
import { WorkingCard } from './WorkingCard';

const pagingOf = ({ hasNextPage, isFetching, isError, fetchNextPage }) =>
  hasNextPage && {
    onEndReached: () => !isFetching && !isError && fetchNextPage(),
    ListFooterComponent: (
      <OlderRecordsState
        older={{ isLoading: isFetching, hasFailed: isError, loadMore: fetchNextPage }}
        failure={dashboardStrings.restFailed}
      />
    ),
  };

const Explanation = () => {
  const params = useParams();
  const { figure, cycleId, repId, productId, line, week } = params;
  const [show, setShow] = useState(params.show ?? 'counted');
  const { explanation, read } = useExplanation(
    useMemo(() => ({ ...params, show }), [params, show])
  );
  const me = useSelected(selectMe);
  const person = useSelected(selectRecord, 'user', repId);
  const subject = joinParts(
    params.class && classNameOf(params.class),
    useSelected(selectRecord, 'product', productId)?.name,
    line !== undefined && lineNameOf(line),
    week && weekNameOf(week)
  );
  useHeader(
    dashboardStrings.figures[figure],
    joinParts(useSelected(selectRecord, 'cycle', cycleId).name, person && scopeNameOf(person))
  );

  const hasRows = Boolean(explanation) && !read?.isPlaceholderData;
  const header = (
    <>
      {Boolean(subject) && (
        <Type variant="heading" role="heading">
          {subject}
        </Type>
      )}
      {explanation && (
        <WorkingCard
          figure={figure}
          total={explanation.total}
          countedRows={countOn('counted', explanation.counts)}
        />
      )}
      <OutcomePicker figure={figure} counts={explanation?.counts} show={show} onChange={setShow} />
      {read && <ReadState read={read} />}
    </>
  );

  return (
    <PageFrame scrolls={false}>
      <RowList
        items={hasRows ? explanation.rows : []}
        renderRow={(row, index) => (
          <ExplanationRow row={row} index={index} namesRep={(person ?? me).role !== 'rep'} />
        )}
        header={header}
        empty={hasRows ? <EmptyState icon="list-checks" title={dashboardStrings.noRows} /> : null}
        refreshControl={usePullToSync()}
        {...(hasRows && read && pagingOf(read))}
      />
    </PageFrame>
  );
};

/** What one figure counted, and what it left out and why. */
export const ExplanationPage = () => {
  const { cycleId, repId } = useParams();
  const cycle = useSelected(selectRecord, 'cycle', cycleId);
  const { people } = useSelected(selectViewer);
  return cycle && (!repId || people.some(({ id }) => id === repId)) ? (
    <Explanation />
  ) : (
    <GoneState />
  );
};
