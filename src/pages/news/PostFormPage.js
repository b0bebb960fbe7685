import { useHeader } from '../../hooks';
import { newsStrings } from '../../localization';
import { DiscardGuard, PageFrame, SegmentField, SubmitButton, TextField } from '../../widgets';
import { CompetitorFields } from './CompetitorFields';
import { PhotoField } from './PhotoField';
import { usePostForm } from './usePostForm';
import { CATEGORY_OPTIONS } from './wording';

export const PostFormPage = () => {
  const form = usePostForm();
  useHeader(newsStrings.newPost);

  return (
    <PageFrame actions={<SubmitButton form={form} label={newsStrings.post} />}>
      <CompetitorFields
        name={form.values.competitorName}
        productId={form.values.competitorProductId}
        error={form.errors.competitorName ?? form.errors.competitorProductId}
        onChange={changes => form.setValues(values => ({ ...values, ...changes }))}
      />
      <SegmentField
        label={newsStrings.category}
        options={CATEGORY_OPTIONS}
        {...form.field('category')}
      />
      <TextField label={newsStrings.text} multiline {...form.field('text')} />
      <PhotoField {...form.field('photoUris')} />
      <DiscardGuard form={form} />
    </PageFrame>
  );
};
