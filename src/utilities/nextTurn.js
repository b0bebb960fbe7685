/** Resolves once the app has had a chance to draw, and to send what it has been asked to. */
export const nextTurn = () =>
  new Promise(resolve => {
    setTimeout(resolve);
  });
