import PropTypes from 'prop-types';

import { useServerRead } from '../../hooks';
import { fill, importStrings } from '../../localization';
import { formatNumber } from '../../utilities';
import { Card, Meter, PageFrame, Type, Waiting } from '../../widgets';

const POLLING = { refetchInterval: 700, persister: undefined, gcTime: 0 };

export const ImportProgress = ({ preview, progressId }) => {
  const { data } = useServerRead(`/imports/progress/${progressId}`, undefined, POLLING);
  const progress = data?.total ? data : null;
  const activity = preview ? importStrings.checking : importStrings.importing;
  return (
    <PageFrame>
      <Card>
        <Waiting message={progress ? activity : importStrings.reading} />
        {progress && (
          <>
            <Meter ratio={progress.done / progress.total} tone="accent" />
            <Type variant="strong" isCentred>
              {fill(importStrings.progress, {
                done: formatNumber(progress.done),
                total: formatNumber(progress.total),
              })}
            </Type>
          </>
        )}
      </Card>
      {progress && !preview && (
        <Type variant="secondary" isCentred>
          {importStrings.carriesOn}
        </Type>
      )}
    </PageFrame>
  );
};

ImportProgress.propTypes = {
  preview: PropTypes.bool.isRequired,
  progressId: PropTypes.string.isRequired,
};
