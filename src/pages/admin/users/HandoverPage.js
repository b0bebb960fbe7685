import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { AdminActions } from '../../../actions';
import { useForm, useHeader, useNameOf, useParams, useSelected, useToast } from '../../../hooks';
import { adminStrings, fill } from '../../../localization';
import { selectRepOptions } from '../../../selectors';
import { Notice, PageFrame, Select, SubmitButton } from '../../../widgets';
import { AddFirst } from '../AddFirst';

export const HandoverPage = () => {
  const { repId } = useParams();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const userNameOf = useNameOf('user');
  const successors = useSelected(selectRepOptions).filter(({ id }) => id !== repId);
  const name = userNameOf(repId);
  useHeader(adminStrings.handOver, name);

  const form = useForm({
    initialValues: { fromRepId: repId, toRepId: null },
    validate: values => formErrors('handover', values),
    onSubmit: ({ toRepId }) => {
      dispatch(AdminActions.handOver(repId, toRepId));
      toast({ message: fill(adminStrings.handedOver, { name: userNameOf(toRepId) }) });
      navigation.goBack();
    },
  });

  if (!successors.length) {
    return (
      <AddFirst
        kind="users"
        title={adminStrings.noSuccessor}
        message={adminStrings.noSuccessorHint}
      />
    );
  }
  return (
    <PageFrame actions={<SubmitButton form={form} label={adminStrings.handOver} />}>
      <Select label={adminStrings.successor} options={successors} {...form.field('toRepId')} />
      <Notice message={fill(adminStrings.handOverMessage, { name })} />
    </PageFrame>
  );
};
