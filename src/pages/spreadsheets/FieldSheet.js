import { takesDefault } from '@dayround/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { importStrings } from '../../localization';
import { Button, Select, Sheet, TextField, Type, optionsProp } from '../../widgets';
import { reportProp } from './propTypes';

/** Chooses a field's column, and its default among `options` or, without them, as typed. */
export const FieldSheet = ({
  field,
  report,
  fallback: first = null,
  options,
  onApply,
  onClose,
}) => {
  const [column, setColumn] = useState(report.columns[field] ?? null);
  const [fallback, setFallback] = useState(first);
  const columns = report.headers.map((name, index) => ({
    id: name,
    name,
    detail: report.examples[index],
  }));
  const fallbackProps = { label: importStrings.default, value: fallback, onChange: setFallback };

  const apply = () => {
    onClose();
    if (column !== (report.columns[field] ?? null) || fallback !== first)
      onApply({ column, fallback });
  };

  return (
    <Sheet
      title={importStrings.fields[field]}
      onClose={onClose}
      actions={<Button label={importStrings.apply} kind="filled" fills onPress={apply} />}
    >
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
    </Sheet>
  );
};

FieldSheet.propTypes = {
  field: PropTypes.string.isRequired,
  report: reportProp.isRequired,
  fallback: PropTypes.string,
  options: optionsProp,
  onApply: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
