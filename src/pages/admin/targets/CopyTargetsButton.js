import { cycleBefore } from '@dayround/domain';
import { useStore } from 'react-redux';

import { AdminActions } from '../../../actions';
import { useAttempt, useSelected, useToast } from '../../../hooks';
import { adminStrings, counted, fill } from '../../../localization';
import { selectCarriesWholeCycle, selectCycles, selectTable } from '../../../selectors';
import { ConfirmButton, recordProp } from '../../../widgets';

export const CopyTargetsButton = ({ cycle }) => {
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const previous = cycleBefore(useSelected(selectCycles), cycle.start);
  const canCount = useSelected(selectCarriesWholeCycle, previous?.id);

  const [copy] = useAttempt(() => {
    const targetCount = () => selectTable(getState(), 'target').size;
    const before = targetCount();
    dispatch(AdminActions.copyTargets(previous.id, cycle.id));
    toast({
      message: canCount
        ? counted(adminStrings.copied, targetCount() - before, previous)
        : fill(adminStrings.copyQueued, previous),
    });
  });

  return (
    Boolean(previous) && (
      <ConfirmButton
        label={adminStrings.copyPrevious}
        fills
        title={fill(adminStrings.copyTitle, previous)}
        message={fill(adminStrings.copyMessage, cycle)}
        confirmLabel={adminStrings.copy}
        onConfirm={copy}
      />
    )
  );
};

CopyTargetsButton.propTypes = { cycle: recordProp.isRequired };
