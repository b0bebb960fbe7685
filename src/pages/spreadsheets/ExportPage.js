import { cycleBefore, cycleOn } from '@dayround/domain';
import { useState } from 'react';

import { useHeader, useParams, useSelected, useToday } from '../../hooks';
import { fill, importStrings } from '../../localization';
import { selectCycles, selectIsOffline, selectOwnProducts, selectViewer } from '../../selectors';
import { sortByName } from '../../utilities';
import { Button, Notice, PageFrame, Select } from '../../widgets';
import { ChoiceList } from './ChoiceList';
import { useExport } from './useExport';

const asScope = ({ id, name, role }) => ({
  id,
  name: role === 'rep' ? name : fill(importStrings.teamOf, { name }),
});

export const ExportPage = () => {
  const today = useToday();
  const cycles = useSelected(selectCycles);
  const products = useSelected(selectOwnProducts);
  const viewer = useSelected(selectViewer);
  const isOffline = useSelected(selectIsOffline);
  const [kind, setKind] = useState('figures');
  const [filters, setFilters] = useState(useParams());
  const [save, isSaving] = useExport();
  useHeader(importStrings.export);

  const scopes = sortByName(viewer.people)
    .filter(({ id, role }) => id !== viewer.user.id && role !== 'admin')
    .map(asScope);
  const scope = scopes.find(({ id }) => id === filters.repId);
  const product = products.find(({ id }) => id === filters.productId);
  const cycle =
    cycles.find(({ id }) => id === filters.cycleId) ??
    cycleOn(cycles, today) ??
    cycleBefore(cycles, today) ??
    cycles[0];
  const isByCycle = kind !== 'physician';
  const lacksCycle = isByCycle && !cycle;

  const setter = name => id => setFilters({ ...filters, [name]: id });
  const saveChosen = () =>
    save(
      kind,
      { repId: scope?.id, ...(isByCycle && { cycleId: cycle.id, productId: product?.id }) },
      [
        importStrings.kinds[kind],
        ...(isByCycle ? [cycle.name, product?.name] : [today]),
        scope?.name,
      ]
    );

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
      <Select
        label={importStrings.people}
        options={[{ id: null, name: importStrings.everyone }, ...scopes]}
        value={scope?.id}
        onChange={setter('repId')}
      />
      {lacksCycle && <Notice message={importStrings.noCycle} />}
      {isByCycle && cycle && (
        <>
          <Select
            label={importStrings.fields.cycleId}
            options={cycles}
            value={cycle.id}
            onChange={setter('cycleId')}
          />
          <Select
            label={importStrings.fields.productId}
            options={[{ id: null, name: importStrings.allProducts }, ...products]}
            value={product?.id}
            onChange={setter('productId')}
          />
        </>
      )}
    </PageFrame>
  );
};
