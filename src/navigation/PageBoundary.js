import PropTypes from 'prop-types';
import { Suspense } from 'react';

import { useServices } from '../hooks';
import { CrashBoundary, Waiting } from '../widgets';

/** Keeps the header and the way back while a page loads, or after it has crashed. */
const PageBoundary = ({ children }) => (
  <CrashBoundary onError={useServices().crashReporter.report}>
    <Suspense fallback={<Waiting />}>{children}</Suspense>
  </CrashBoundary>
);

PageBoundary.propTypes = { children: PropTypes.node };

export const renderInBoundary = ({ children }) => <PageBoundary>{children}</PageBoundary>;
