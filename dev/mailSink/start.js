import { startMailSink } from './startMailSink';

const address = process.env.SMTP_ADDRESS ?? '127.0.0.1:2525';

startMailSink({
  port: Number(address.split(':').pop()),
  onMessage: ({ recipient, subject }) => console.log(`To ${recipient}: ${subject}`),
}).then(
  ({ port }) => console.log(`Sign-in codes appear here (SMTP on port ${port}).`),
  () => process.exit(1)
);
