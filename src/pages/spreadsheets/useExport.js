import { MINUTE_MS, XLSX_TYPE } from '@dayround/domain';
import attempt from 'lodash/attempt';

import { ApiError } from '../../api';
import { useAttempt, useSession, useToast } from '../../hooks';
import { fill, importStrings } from '../../localization';

const textAtStartOf = (data, length) =>
  String.fromCharCode(...new Uint8Array(data).subarray(0, length));

const DOWNLOAD = {
  timeout: 5 * MINUTE_MS,
  responseType: 'arraybuffer',
  // A refusal arrives as bytes too, and its code is what gets an expired token refreshed.
  transformResponse: (data, _, status) =>
    status >= 400 && data instanceof ArrayBuffer
      ? attempt(JSON.parse, textAtStartOf(data, 4000))
      : data,
};

const fileNameOf = parts => {
  const words = parts
    .join(' ')
    .replace(/[\\/:*?"<>|%\s]+/g, ' ')
    .trim();
  return `${Array.from(words).slice(0, 60).join('')}.xlsx`;
};

/** Returns `[save, isBusy]`, where `save(kind, filters, nameParts)` fetches a workbook and keeps it. */
export const useExport = () => {
  const { api, sync, services } = useSession().workspace;
  const toast = useToast();

  return useAttempt(async (kind, filters, nameParts) => {
    // So that the workbook holds the decisions just made on this phone.
    await sync.run();
    const data = await api.get(`/exports/${kind}`, filters, DOWNLOAD);
    // A captive portal answers 200 with a page of its own.
    if (textAtStartOf(data, 2) !== 'PK') throw new ApiError();

    const name = fileNameOf(nameParts);
    try {
      if (await services.files.save({ name, type: XLSX_TYPE, bytes: new Uint8Array(data) }))
        toast({ message: fill(importStrings.saved, { name }) });
    } catch (error) {
      services.crashReporter.report(error, 'files');
      toast({ message: importStrings.cannotSave, isError: true });
    }
  });
};
