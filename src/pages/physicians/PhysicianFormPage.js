import { CLASSES, pinOf } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';

import { useHeader, useParams, useSelected } from '../../hooks';
import { generalStrings, physicianStrings } from '../../localization';
import { selectOverseenReps, selectRecord } from '../../selectors';
import {
  Card,
  DiscardGuard,
  Field,
  GoneState,
  PageFrame,
  PhysicianRow,
  SegmentField,
  Select,
  SubmitButton,
  TextField,
} from '../../widgets';
import { ROUTES } from '../routes';
import { PinField } from './PinField';
import { SuggestingField } from './SuggestingField';
import { usePhysicianForm } from './usePhysicianForm';

const CLASS_OPTIONS = CLASSES.map(id => ({ id, name: id }));

export const PhysicianFormPage = () => {
  const navigation = useNavigation();
  const { physicianId } = useParams();
  const physician = useSelected(selectRecord, 'physician', physicianId);
  const reps = useSelected(selectOverseenReps);
  const form = usePhysicianForm(physician);
  const hasNamesake = form.namesakes.length > 0;
  useHeader(physicianId ? physicianStrings.edit : physicianStrings.add);
  if (physicianId && !physician) return <GoneState />;

  return (
    <PageFrame
      actions={
        <SubmitButton
          form={form}
          label={hasNamesake ? physicianStrings.addAnyway : generalStrings.save}
        />
      }
    >
      <TextField label={physicianStrings.name} autoCapitalize="words" {...form.field('name')} />
      {hasNamesake && (
        <Field label={physicianStrings.alreadyListed}>
          <Card isFlush>
            {form.namesakes.map((other, index) => (
              <PhysicianRow
                key={other.id}
                physician={other}
                index={index}
                hasChevron
                onPress={() => navigation.navigate(ROUTES.PHYSICIAN, { physicianId: other.id })}
              />
            ))}
          </Card>
        </Field>
      )}
      <SuggestingField field="specialty" {...form.field('specialty')} />
      <SegmentField
        label={physicianStrings.class}
        options={CLASS_OPTIONS}
        {...form.field('class')}
      />
      <TextField label={physicianStrings.clinic} autoCapitalize="words" {...form.field('clinic')} />
      <SuggestingField field="area" {...form.field('area')} />
      <TextField label={physicianStrings.phone} inputMode="tel" {...form.field('phone')} />
      {form.choosesOwner && (
        <Select label={physicianStrings.owner} options={reps} {...form.field('ownerRepId')} />
      )}
      <PinField
        pin={pinOf(form.values)}
        error={form.errors.lat}
        onChange={pin => form.setValues(values => ({ ...values, ...pin }))}
      />
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
