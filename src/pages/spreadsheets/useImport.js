import { MINUTE_MS, ensureFileFits, newId } from '@dayround/domain';
import { useEffect, useState } from 'react';

import { useAttempt, useSession } from '../../hooks';
import { importStrings } from '../../localization';

const UPLOAD = { timeout: 10 * MINUTE_MS, headers: { 'Content-Type': 'multipart/form-data' } };
const NO_CHOICES = { columns: {}, defaults: {} };
const START = { step: 'file', file: null, choices: NO_CHOICES, report: null, failure: null };

/**
 * Takes a file through its `step`s: 'file', 'columns', 'preview' and 'finished'. The server reads it
 * again after each choice, so `report` always says what importing would do.
 */
export const useImport = type => {
  const { api, sync, services } = useSession().workspace;
  const [state, setState] = useState(START);
  const [running, setRunning] = useState(null);
  const { file, choices } = state;
  const update = changes => setState(current => ({ ...current, failure: null, ...changes }));

  useEffect(
    () => () => {
      file?.release();
    },
    [file]
  );

  const upload = async (sent, options) => {
    const form = new FormData();
    form.append('options', JSON.stringify(options));
    form.append('file', sent.part);
    // A cycle or user that was only just added has to reach the server before a row names it.
    await sync.run();
    return api.post(`/imports/${type}`, form, UPLOAD);
  };

  const advance = async changes => {
    const next = { file, choices, ...changes };
    const run = { preview: next.step !== 'finished', progressId: newId() };
    try {
      ensureFileFits(next.file.size);
      setRunning(run);
      update({ ...next, report: await upload(next.file, { ...next.choices, ...run }) });
    } catch (error) {
      if (next.file !== file) next.file.release();
      const mayHaveBegun = !run.preview && ['unreachable', 'serverError'].includes(error.code);
      update({ failure: mayHaveBegun ? importStrings.interrupted : error.message });
    }
    setRunning(null);
    if (!run.preview) sync.run();
  };

  const [pickFile] = useAttempt(async () => {
    const picked = await services.files.pick().catch(error => {
      services.crashReporter.report(error, 'files');
      update({ failure: importStrings.cannotOpen });
    });
    if (picked) await advance({ step: 'columns', file: picked, choices: NO_CHOICES });
  });

  return {
    ...state,
    running,
    pickFile,
    chooseSheet: sheet => advance({ choices: { ...choices, columns: {}, sheet } }),
    chooseField: (field, { column, fallback }) =>
      advance({
        choices: {
          ...choices,
          columns: { ...choices.columns, [field]: column },
          defaults: { ...choices.defaults, [field]: fallback },
        },
      }),
    goTo: step => update({ step }),
    finish: () => advance({ step: 'finished' }),
    startOver: () => setState(START),
  };
};
