import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startMailServer(port = 0, options = {}) {
    const mails: any[] = [];
    const smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        ...options,
        onData: (stream, _session, done) =>
            void simpleParser(stream).then(mail => done(null, mails.push(mail) && 'Kept')),
    });
    await new Promise<void>(resolve => smtp.listen(port, '127.0.0.1', resolve));
    const address = smtp.server.address();
    return {
        mails,
        port: address.port as number,
        env: {SMTP_URL: `smtp://127.0.0.1:${address.port}`, MAIL_FROM: 'Daily Menu <menus@example.com>'},
        codeFor: async (email: string) => /\d{6}/.exec(mails.findLast(mail => mail.to.text === email).text)![0],
        stop: () => new Promise(resolve => smtp.close(resolve)),
    };
}
