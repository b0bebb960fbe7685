/** Throws while the panel's switch for a `setting` is on. Browser tests expect such an error. */
export const failIfStaged = setting => {
  if (sessionStorage[setting] === 'true') throw new Error(`Staged fault: ${setting}`);
};
