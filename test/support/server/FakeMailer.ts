import type {Mailer, MailMessage} from '../../../server/src/mail/Mailer';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  /** While set, every send rejects with it. */
  error: Error | null = null;

  async send(message: MailMessage) {
    if (this.error) {
      throw this.error;
    }
    this.messages.push(message);
  }

  findLastMessage(to: string): MailMessage | undefined {
    return this.messages.filter(message => message.to === to).at(-1);
  }
}
