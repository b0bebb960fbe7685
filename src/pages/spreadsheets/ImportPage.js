import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useHeader, useParams } from '../../hooks';
import { importStrings } from '../../localization';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportProgress } from './ImportProgress';
import { ReportStep } from './ReportStep';
import { useImport } from './useImport';

export const ImportPage = () => {
  const [type, setType] = useState(useParams().type ?? 'physician');
  const job = useImport(type);
  useHeader(importStrings.import, importStrings.types[type]);
  // Back from the preview keeps the file and the choices made for its columns.
  usePreventRemove(job.step === 'preview' && !job.running, () => job.goTo('columns'));

  if (job.running) return <ImportProgress {...job.running} />;
  if (job.step === 'file') return <FileStep type={type} job={job} onChangeType={setType} />;
  if (job.step === 'columns') return <ColumnsStep type={type} job={job} />;
  return <ReportStep type={type} job={job} />;
};
