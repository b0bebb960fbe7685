import { SPREADSHEET_LIMITS } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { useIsJustShown } from '../../hooks';
import { counted, fill, importStrings } from '../../localization';
import { formatNumber, joinParts } from '../../utilities';
import { Button, Card, Column, Notice, Row, Type } from '../../widgets';
import { NoteGroup } from './NoteGroup';
import { jobProp } from './propTypes';
import { StepFrame } from './StepFrame';

const COUNT_TONES = {
  created: 'success',
  updated: 'info',
  unchanged: undefined,
  skipped: 'danger',
};

const namesOf = fields => fields.map(field => importStrings.fields[field]).join(', ');

const noteOfUpdate = ({ line, name, fields }) => ({
  line,
  message: joinParts(name, namesOf(fields)),
});

/** What an import would do, or what it did. */
export const ReportStep = ({ type, job }) => {
  const navigation = useNavigation();
  const { report } = job;
  const { problems, warnings, updates, newTerritories } = report;
  const changeCount = report.created + report.updated;
  const isJustShown = useIsJustShown();

  const actions = report.preview ? (
    <>
      <Button
        label={importStrings.columns}
        icon="chevron-left"
        onPress={() => job.goTo('columns')}
      />
      <Button
        label={
          changeCount
            ? counted(importStrings.importRows, changeCount)
            : importStrings.nothingToImport
        }
        kind="filled"
        fills
        disabled={!changeCount || isJustShown}
        onPress={job.finish}
      />
    </>
  ) : (
    <>
      <Button label={importStrings.anotherFile} fills onPress={job.startOver} />
      <Button label={importStrings.done} kind="filled" fills onPress={navigation.goBack} />
    </>
  );

  return (
    <StepFrame failure={job.failure} actions={actions}>
      {!report.preview && <Notice tone="success" message={importStrings.finished} />}
      {report.preview && !job.failure && <Notice message={importStrings.nothingSaved} />}
      <Card>
        <Row wraps>
          {Object.entries(COUNT_TONES).map(([outcome, tone]) => (
            <Column key={outcome} gap={0} style={localStyles.count}>
              <Type variant="title" tone={report[outcome] ? tone : undefined} isCentred>
                {formatNumber(report[outcome])}
              </Type>
              <Type variant="secondary" isCentred>
                {importStrings.counts[outcome]}
              </Type>
            </Column>
          ))}
        </Row>
      </Card>
      {type === 'user' && report.created > 0 && (
        <Type variant="secondary">{counted(importStrings.invites, report.created)}</Type>
      )}
      {report.preview && report.needed.length > 0 && (
        <Notice
          tone="warning"
          message={fill(importStrings.stillNeeded, { fields: namesOf(report.needed) })}
        />
      )}
      {report.skipped > 0 && <Type variant="secondary">{importStrings.fixSkipped}</Type>}
      {problems.length === SPREADSHEET_LIMITS.listedRows && (
        <Notice
          tone="warning"
          message={fill(importStrings.firstOnly, { count: formatNumber(problems.length) })}
        />
      )}
      {Object.entries(groupBy(problems, 'field')).map(([field, notes]) => (
        <NoteGroup
          key={field}
          title={fill(importStrings.problemsIn, {
            field: importStrings.fields[field] ?? importStrings.wholeRow,
          })}
          notes={notes}
          tone="danger"
        />
      ))}
      {Object.entries(groupBy(warnings, 'kind')).map(([kind, notes]) => (
        <NoteGroup
          key={kind}
          title={importStrings.warnings[kind] ?? kind}
          hint={importStrings.warningHints[kind]}
          notes={notes}
          tone="warning"
        />
      ))}
      {updates.length > 0 && (
        <NoteGroup
          title={importStrings.counts.updated}
          notes={updates.map(noteOfUpdate)}
          tone="info"
        />
      )}
      {newTerritories.length > 0 && (
        <Card title={counted(importStrings.newTerritories, newTerritories.length)}>
          <Type variant="secondary">{newTerritories.join(', ')}</Type>
        </Card>
      )}
    </StepFrame>
  );
};

ReportStep.propTypes = { type: PropTypes.string.isRequired, job: jobProp.isRequired };

const localStyles = StyleSheet.create({ count: { flexGrow: 1 } });
