import nodemailer from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
// Nodemailer would wait up to ten minutes for a server that has gone quiet.
const TIMEOUTS_MS = { connectionTimeout: 10000, greetingTimeout: 10000, socketTimeout: 30000 };

/** The mail service: `send({ to, subject, text })` through the SMTP server at `smtpUrl`. */
export const createSmtpMail = (smtpUrl, from) => {
  const url = new URL(smtpUrl);
  // Otherwise the password and the codes go in clear to a server that offers no TLS.
  if (!LOOPBACK.includes(url.hostname)) url.searchParams.set('requireTLS', 'true');
  Object.entries(TIMEOUTS_MS)
    .filter(([name]) => !url.searchParams.has(name))
    .forEach(([name, ms]) => url.searchParams.set(name, ms));
  const transport = nodemailer.createTransport(url.href, { from });
  return {
    // As an object, an address can never be read as a list of them.
    send: ({ to, subject, text }) => transport.sendMail({ to: { address: to }, subject, text }),
  };
};
