const letter = (user, subject, paragraphs) => ({
  to: user.email,
  subject,
  text: `${[`Hello ${user.name},`, ...paragraphs].filter(Boolean).join('\n\n')}\n`,
});

export const invitationLetter = ({ user, company, code, days, serverUrl }) =>
  letter(user, `Join ${company.name} on Dayround`, [
    `${company.name} has set up a Dayround account for you. Your code is:`,
    code,
    `Open the Dayround app and tap "Forgot password, or have a code?". Enter ${user.email} and this code, then choose your password.`,
    serverUrl && `If the app asks for a server address, it is ${serverUrl}`,
    `The code works once, within ${days} days. After that, the same screen can mail you a new one.`,
  ]);

export const resetLetter = ({ user, code, minutes }) =>
  letter(user, 'Your Dayround code', [
    'Enter this code in the Dayround app to choose a new password:',
    code,
    `It works once, within ${minutes} minutes. If you did not ask for it, ignore this message: your password has not changed.`,
  ]);
