import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: string[];
}

export function signInCodeIn({ text }: ReceivedMail): string | undefined {
  return /^\d{6}$/m.exec(text)?.[0];
}

/** A real SMTP server on loopback that keeps what it is sent. */
export class Mailbox extends EventEmitter<{ mail: [ReceivedMail] }> {
  private readonly received: ReceivedMail[] = [];
  private smtp?: SMTPServer;

  /** Gives the address to send to. */
  async open(port = 0): Promise<string> {
    this.smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, done) => void this.keep(stream, session).then(() => done(), done),
    });
    const socket = this.smtp.listen(port, '127.0.0.1');
    await once(socket, 'listening');
    // A sender that hangs up is no reason to stop.
    this.smtp.on('error', () => undefined);
    return `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`;
  }

  /** Newest first. */
  list(to?: string): ReceivedMail[] {
    return this.received.filter((mail) => !to || mail.to === to.trim().toLowerCase()).reverse();
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp?.close(resolve));
  }

  private async keep(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '', html, headerLines } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      const mail = {
        to: address,
        subject,
        text,
        html: html || '',
        headers: headerLines.map(({ line }) => line),
      };
      this.received.push(mail);
      this.emit('mail', mail);
    }
  }
}
