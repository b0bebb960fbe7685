import { DEFINITIONS, SPREADSHEET_LIMITS } from '@dayround/domain';
import PropTypes from 'prop-types';

import { useSelected } from '../../hooks';
import { fill, importStrings } from '../../localization';
import { selectOverseenReps } from '../../selectors';
import { formatNumber } from '../../utilities';
import { Button, Notice, Type } from '../../widgets';
import { ChoiceList } from './ChoiceList';
import { jobProp } from './propTypes';
import { StepFrame } from './StepFrame';

export const FileStep = ({ type, job, onChangeType }) => {
  const lacksReps = !useSelected(selectOverseenReps).length && !DEFINITIONS[type].isSetup;
  return (
    <StepFrame
      failure={job.failure}
      actions={
        <Button
          label={importStrings.chooseFile}
          icon="file-up"
          kind="filled"
          fills
          onPress={job.pickFile}
        />
      }
    >
      <ChoiceList
        title={importStrings.whatToImport}
        names={importStrings.types}
        hints={importStrings.typeHints}
        value={type}
        onChange={onChangeType}
      />
      {lacksReps && <Notice message={importStrings.usersFirst} />}
      <Type variant="secondary">
        {fill(importStrings.fileHint, {
          megabytes: SPREADSHEET_LIMITS.fileMegabytes,
          rows: formatNumber(SPREADSHEET_LIMITS.rows),
        })}
      </Type>
    </StepFrame>
  );
};

FileStep.propTypes = {
  type: PropTypes.string.isRequired,
  job: jobProp.isRequired,
  onChangeType: PropTypes.func.isRequired,
};
