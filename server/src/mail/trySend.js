/**
 * Mails a letter. Resolves to 'sent', to 'refused' if the mail server turned it down, or to
 * 'unreachable'. The log gets no part of the letter.
 */
export const trySend = async ({ mail, log }, letter) => {
  try {
    await mail.send(letter);
    return 'sent';
  } catch ({ code, responseCode }) {
    log.warn({ reason: code, smtpStatus: responseCode }, 'A mail could not be sent');
    return responseCode ? 'refused' : 'unreachable';
  }
};
