import { formErrors } from '@dayround/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { NewsActions } from '../../actions';
import { useForm, useSelected } from '../../hooks';
import { selectCompetitorNames } from '../../selectors';
import { foldText } from '../../utilities';
import { ROUTES } from '../routes';

const BLANK = {
  competitorName: '',
  competitorProductId: null,
  category: null,
  text: '',
  photoUris: [],
};

export const usePostForm = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const knownNames = useSelected(selectCompetitorNames);

  return useForm({
    initialValues: BLANK,
    validate: ({ photoUris, ...fields }) => formErrors('competitorNews', fields),
    onSubmit: async ({ photoUris, competitorName: typed, ...fields }) => {
      // One spelling for each competitor, or the feed's filter would miss posts.
      const competitorName =
        knownNames.find(name => foldText(name) === foldText(typed)) ?? typed.trim();
      const postedId = await dispatch(NewsActions.post({ ...fields, competitorName }, photoUris));
      navigation.popTo(ROUTES.TABS, { screen: ROUTES.NEWS, params: { postedId } });
    },
  });
};
