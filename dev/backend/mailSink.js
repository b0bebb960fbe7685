import { once } from 'node:events';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it is sent in `messages`. */
export const startMailSink = async onMessage => {
  const messages = [];
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      simpleParser(stream).then(({ to, subject, text }) => {
        messages.push({ to: to.text, subject, text });
        onMessage?.(messages.at(-1));
        done();
      }, done),
  });
  await once(sink.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${sink.server.address().port}`,
    messages,
    close: promisify(sink.close.bind(sink)),
  };
};
