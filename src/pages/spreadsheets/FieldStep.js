import { takesDefault } from '@dayround/domain';
import { usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { fill, generalStrings, importStrings } from '../../localization';
import { Button, Select, TextField, Type, optionsProp } from '../../widgets';
import { reportProp } from './propTypes';
import { StepFrame } from './StepFrame';

/** Chooses a field's column, and its default among `options` or, without them, as typed. */
export const FieldStep = ({ field, report, fallback: first = null, options, onApply, onClose }) => {
  const [column, setColumn] = useState(report.columns[field] ?? null);
  const [fallback, setFallback] = useState(first);
  const columns = report.headers.map((name, index) => ({
    id: name,
    name,
    detail: report.examples[index],
  }));
  const fallbackProps = { label: importStrings.default, value: fallback, onChange: setFallback };

  const isDirty = column !== (report.columns[field] ?? null) || fallback !== first;
  const apply = () => {
    onClose();
    if (isDirty) onApply({ column, fallback });
  };
  usePreventRemove(true, apply);

  return (
    <StepFrame
      actions={
        <>
          <Button label={generalStrings.cancel} fills onPress={onClose} />
          <Button label={importStrings.apply} kind="filled" fills onPress={apply} />
        </>
      }
    >
      <Type variant="heading" role="heading">
        {fill(importStrings.sourceOf, { field: importStrings.fields[field] })}
      </Type>
      <Select
        label={importStrings.column}
        options={[{ id: null, name: importStrings.noColumn }, ...columns]}
        value={column}
        onChange={setColumn}
      />
      {takesDefault(field) && (
        <>
          {options ? (
            <Select
              options={[{ id: null, name: importStrings.noDefault }, ...options]}
              {...fallbackProps}
            />
          ) : (
            <TextField {...fallbackProps} />
          )}
          <Type variant="secondary">{importStrings.defaultHint}</Type>
        </>
      )}
    </StepFrame>
  );
};

FieldStep.propTypes = {
  field: PropTypes.string.isRequired,
  report: reportProp.isRequired,
  fallback: PropTypes.string,
  options: optionsProp,
  onApply: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
