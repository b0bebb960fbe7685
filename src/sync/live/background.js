import { selectPhotoUpload } from '../../selectors';

const uploadsOver = store =>
  new Promise(resolve => {
    const check = () => {
      if (selectPhotoUpload(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(check);
    check();
  });

/** The system's periodic task: sends waiting work and raises alerts, with the app locked or closed. */
export const syncInBackground = async session => {
  await session.start();
  const { workspace } = session.getState();
  if (!workspace) return;
  await workspace.sync.run();
  await workspace.services.alerts.settled();
  await uploadsOver(workspace.store);
  await workspace.save();
};
