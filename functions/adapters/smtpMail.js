const TIMEOUT_MS = 10_000;

/** Creates a `Mail` for the server at `url`, an `smtps://` or `smtp://` connection URL. */
export function createSmtpMail({ url, from }) {
  async function send(to, subject, body) {
    // Imported on demand, since only requestCode sends mail.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url,
      // Without this, a server that offers no STARTTLS would get the password and code in clear.
      requireTLS: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    await transport.sendMail({ from, to, subject, text: body });
  }

  return { send };
}
