import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Accepts mail on the loopback interface and delivers none: it calls
 * `onMessage({recipient, subject})`. Resolves to `{port, close}`; a `port` of 0 picks a free one.
 */
export async function startMailSink({ port, onMessage }) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject }) => {
        onMessage({ recipient: session.envelope.rcptTo[0].address, subject });
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`Mail sink: ${error.message}`));
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return { port: listener.address().port, close: () => server.close() };
}
