import pick from 'lodash/pick';
import { useState } from 'react';

import { useHeader, useParams, useSelected, useToday } from '../../hooks';
import { importStrings } from '../../localization';
import { selectIsOffline } from '../../selectors';
import { Button, Notice, PageFrame, Select } from '../../widgets';
import { useFilters } from '../dashboard/useFilters';
import { ChoiceList } from './ChoiceList';
import { useExport } from './useExport';

const LABELS = { ...importStrings.fields, repId: importStrings.people };

export const ExportPage = () => {
  const today = useToday();
  const isOffline = useSelected(selectIsOffline);
  const { filters, selects } = useFilters(useParams());
  const [kind, setKind] = useState('figures');
  const [save, isSaving] = useExport();
  useHeader(importStrings.export);

  const isByCycle = kind !== 'physician';
  const lacksCycle = isByCycle && !filters.cycleId;
  const used = isByCycle ? ['cycleId', 'repId', 'productId'] : ['repId'];

  const chosenName = filter =>
    selects[filter].options.find(({ id }) => id === filters[filter])?.name;
  const saveChosen = () =>
    save(kind, pick(filters, used), [
      importStrings.kinds[kind],
      isByCycle ? '' : today,
      ...used.map(chosenName),
    ]);

  return (
    <PageFrame
      actions={
        <Button
          label={importStrings.saveWorkbook}
          icon="download"
          kind="filled"
          fills
          isBusy={isSaving}
          disabled={lacksCycle}
          onPress={saveChosen}
        />
      }
    >
      {isOffline && <Notice tone="warning" message={importStrings.exportOffline} />}
      <ChoiceList
        title={importStrings.whatToExport}
        names={importStrings.kinds}
        hints={importStrings.kindHints}
        value={kind}
        onChange={setKind}
      />
      {lacksCycle ? (
        <Notice message={importStrings.noCycle} />
      ) : (
        used.map(filter => <Select key={filter} {...selects[filter]} label={LABELS[filter]} />)
      )}
    </PageFrame>
  );
};
