import nodemailer from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The mail service: `send({ to, subject, text })` through the SMTP server at `smtpUrl`. */
export const createSmtpMail = (smtpUrl, from) => {
  const url = new URL(smtpUrl);
  // Otherwise the password and the codes go in clear to a server that offers no TLS.
  if (!LOOPBACK.includes(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href, { from });
  return {
    // As an object, an address can never be read as a list of them.
    send: ({ to, subject, text }) => transport.sendMail({ to: { address: to }, subject, text }),
  };
};
