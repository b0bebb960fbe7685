import { IMPORT_FIELDS } from '@dayround/domain';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import partition from 'lodash/partition';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { COLORS } from '../../globalStyles';
import { counted, fill, importStrings } from '../../localization';
import { joinParts } from '../../utilities';
import {
  Button,
  Card,
  DiscardGuard,
  Icon,
  ListRow,
  Section,
  Select,
  Tag,
  Type,
} from '../../widgets';
import { FieldStep } from './FieldStep';
import { jobProp } from './propTypes';
import { StepFrame } from './StepFrame';
import { useDefaultOptions } from './useDefaultOptions';

/** Shows where each field will come from. Those that rows cannot do without come first. */
export const ColumnsStep = ({ type, job }) => {
  const { file, report, choices } = job;
  const { columns, headers, examples } = report;
  const optionsFor = useDefaultOptions(type);
  const [openField, setOpenField] = useState(null);

  if (openField) {
    return (
      <FieldStep
        field={openField}
        report={report}
        fallback={choices.defaults[openField]}
        options={optionsFor(openField)}
        onApply={choice => job.chooseField(openField, choice)}
        onClose={() => setOpenField(null)}
      />
    );
  }

  const hasDefault = field => (choices.defaults[field] ?? '') !== '';
  const [found, missing] = partition(
    IMPORT_FIELDS[type],
    field => columns[field] || hasDefault(field)
  );
  const [needed, spare] = partition(missing, field => report.needed.includes(field));
  const unused = difference(
    headers.filter((_, index) => examples[index]),
    Object.values(columns)
  );

  const sourceOf = field => {
    const [column, fallback] = [columns[field], choices.defaults[field]];
    const value = optionsFor(field)?.find(({ id }) => id === fallback)?.name ?? fallback;
    return joinParts(
      needed.includes(field) && importStrings.neededHint,
      column && fill(importStrings.fromColumn, { column }),
      hasDefault(field) && fill(importStrings.withDefault, { value }),
      examples[headers.indexOf(column)]
    );
  };
  const renderField = (field, index) => (
    <ListRow
      key={field}
      index={index}
      title={importStrings.fields[field]}
      subtitle={sourceOf(field)}
      hasChevron
      onPress={() => setOpenField(field)}
    >
      {needed.includes(field) && <Tag label={importStrings.needed} tone="danger" />}
    </ListRow>
  );

  return (
    <StepFrame
      failure={job.failure}
      actions={
        <>
          <Button label={importStrings.anotherFile} fills onPress={job.startOver} />
          <Button
            label={importStrings.preview}
            kind="filled"
            fills
            onPress={() => job.goTo('preview')}
          />
        </>
      }
    >
      <Card isFlush>
        <ListRow
          leading={<Icon name="file-spreadsheet" color={COLORS.accent} />}
          title={file.name}
          subtitle={counted(importStrings.fileFacts, report.rows, { line: report.headerLine })}
        />
      </Card>
      {report.sheets.length > 1 && (
        <Select
          label={importStrings.sheet}
          options={report.sheets.map(name => ({ id: name, name }))}
          value={report.sheet}
          onChange={job.chooseSheet}
        />
      )}
      <Section title={importStrings.checkColumns}>
        <Card isFlush>{[...needed, ...found].map(renderField)}</Card>
        {unused.length > 0 && (
          <Type variant="secondary">
            {fill(importStrings.unusedColumns, { columns: unused.join(', ') })}
          </Type>
        )}
      </Section>
      {spare.length > 0 && (
        <Section title={importStrings.notInFile}>
          <Card isFlush>{spare.map(renderField)}</Card>
        </Section>
      )}
      <DiscardGuard form={{ dirty: !isEmpty(choices.defaults), isSaving: () => false }} />
    </StepFrame>
  );
};

ColumnsStep.propTypes = { type: PropTypes.string.isRequired, job: jobProp.isRequired };
