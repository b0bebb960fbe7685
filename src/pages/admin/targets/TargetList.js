import { useNavigation } from '@react-navigation/native';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { useNameOf } from '../../../hooks';
import { adminStrings, counted, dashboardStrings } from '../../../localization';
import { foldText, joinParts } from '../../../utilities';
import { Button, EmptyState, Notice, Waiting, recordProp } from '../../../widgets';
import { ROUTES } from '../../routes';
import { SearchableList } from '../SearchableList';
import { CopyTargetsButton } from './CopyTargetsButton';
import { useCycleTargets } from './useCycleTargets';

// Thousands of targets share a few numbers, and formatting one is a native call on a phone.
const visitsText = memoize(count => counted(adminStrings.visitCount, count));
const unitsText = memoize(count => counted(dashboardStrings.unitCount, count));

const rowsFor = (targets, userNameOf, productNameOf) => {
  const fold = memoize(foldText);
  const rows = targets.map(target => ({
    ...target,
    name: userNameOf(target.repId),
    detail: joinParts(
      productNameOf(target.productId),
      visitsText(target.visitTarget),
      unitsText(target.unitTarget)
    ),
  }));
  return sortBy(rows, ({ name }) => fold(name), 'detail');
};

export const TargetList = ({ cycle, filter }) => {
  const navigation = useNavigation();
  const userNameOf = useNameOf('user');
  const productNameOf = useNameOf('product');
  const { targets, isLoading, isUncertain } = useCycleTargets(cycle.id);
  const rows = useMemo(
    () => rowsFor(targets, userNameOf, productNameOf),
    [targets, userNameOf, productNameOf]
  );
  const openForm = target => navigation.navigate(ROUTES.TARGET_FORM, { cycleId: cycle.id, target });

  const doubt = isUncertain ? (
    <Notice tone="warning" message={adminStrings.targetsStale} />
  ) : (
    isLoading && <Waiting />
  );
  const empty = (
    <EmptyState icon="target" title={adminStrings.noTargets} message={adminStrings.noTargetsHint} />
  );
  return (
    <SearchableList
      rows={rows}
      filter={filter}
      importType="target"
      header={doubt}
      empty={doubt ? null : empty}
      onOpen={openForm}
      actions={
        <>
          <CopyTargetsButton cycle={cycle} />
          <Button label={adminStrings.setTargets} kind="filled" fills onPress={openForm} />
        </>
      }
    />
  );
};

TargetList.propTypes = { cycle: recordProp.isRequired, filter: PropTypes.node.isRequired };
