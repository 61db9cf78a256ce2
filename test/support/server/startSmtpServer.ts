import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {MailMessage} from '../../../server/src/mail/Mailer';

export interface ReceivedMessage extends MailMessage {
  from: string;
}

export interface TestSmtpServer {
  /** The value for SMTP_URL. */
  url: string;
  /** A message is here before its sender gets the server's reply. */
  messages: ReceivedMessage[];
  /** While true, the server refuses every recipient. */
  isRejecting: boolean;
  close(): Promise<void>;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const state = {messages: [] as ReceivedMessage[], isRejecting: false};
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      callback(
        state.isRejecting ? new Error('mailbox unavailable') : undefined,
      );
    },
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(mail => {
        state.messages.push({
          from: mail.from?.text ?? '',
          to: envelope.rcptTo.map(({address}) => address).join(),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
        });
        callback();
      }, callback);
    },
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const {port} = server.server.address() as AddressInfo;
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>(resolve => server.close(resolve)),
  });
}
