import noop from 'lodash/noop';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';

import { useSession } from '../../hooks';
import { fill, importStrings } from '../../localization';
import { formatNumber } from '../../utilities';
import { Card, Meter, PageFrame, Type, Waiting } from '../../widgets';

const POLL_MS = 700;

// Not `useServerRead`, which would keep every run's progress on disk.
const useProgress = progressId => {
  const { api } = useSession().workspace;
  const [progress, setProgress] = useState(null);
  const [pollCount, setPollCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(async () => {
      const reply = await api.get(`/imports/progress/${progressId}`).catch(noop);
      if (reply?.total) setProgress(reply);
      setPollCount(pollCount + 1);
    }, POLL_MS);
    return () => clearTimeout(timer);
  }, [api, progressId, pollCount]);
  return progress;
};

export const ImportProgress = ({ preview, progressId }) => {
  const progress = useProgress(progressId);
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
