export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>;
}
