import type * as english from "../en/auth.js";

export const auth: typeof english.auth = {
  signInCodeMail: ({ code }) => ({
    subject: `${code} es tu código de acceso a Gatewell`,
    text: `Tu código de acceso a Gatewell es ${code}. Es válido durante 10 minutos.\n\nSi no lo pediste, puedes ignorar este correo.`,
  }),
};
