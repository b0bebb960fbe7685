export const NEWS_ROUTES = {
  POST_FORM: 'postForm',
  PHOTO: 'photo', // postId, photoIds, index
};
