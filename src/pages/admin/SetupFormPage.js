import { useHeader, useParams, useSelected } from '../../hooks';
import { adminStrings, fill } from '../../localization';
import { selectRecord } from '../../selectors';
import { DiscardGuard, GoneState, Notice, PageFrame, SubmitButton, TextField } from '../../widgets';
import { DeleteButton } from './DeleteButton';
import { SETUP_KINDS } from './kinds';
import { RetiredNotice } from './RetiredNotice';
import { useLeave } from './useLeave';
import { useSetupForm } from './useSetupForm';

export const SetupFormPage = () => {
  const { kind, id } = useParams();
  const { type, Fields, Status = RetiredNotice, Actions = DeleteButton } = SETUP_KINDS[kind];
  const strings = adminStrings.kinds[kind];
  const record = useSelected(selectRecord, type, id);
  const form = useSetupForm(SETUP_KINDS[kind], record);
  useHeader(id ? form.initialValues.name : strings.add, id && strings.one);

  const [leave, isLeaving] = useLeave();
  if (isLeaving) return null;
  if (id && !record) return <GoneState />;

  return (
    <PageFrame actions={<SubmitButton form={form} />}>
      {record && <Status type={type} record={record} />}
      <TextField label={adminStrings.name} autoCapitalize="words" {...form.field('name')} />
      {form.namesake && (
        <Notice tone="warning" message={fill(adminStrings.namesake, form.namesake)} />
      )}
      {Fields && <Fields form={form} record={record} />}
      {!record && <Notice message={strings.hint} />}
      {record && !record.retired && Actions && (
        <Actions type={type} record={record} message={strings.deleteMessage} onDone={leave} />
      )}
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
