import type * as english from "../en/signIn";

export const signIn: typeof english.signIn = {
  tagline: "Acceso de proveedores",
  greeting: { morning: "Buenos días", afternoon: "Buenas tardes", evening: "Buenas noches" },
  intro:
    "Escribe tu correo de trabajo y te enviaremos un código. ¿Primera vez? También crea tu cuenta.",
  email: "Correo de trabajo",
  emailPlaceholder: "nombre@example.com",
  sendCode: "Enviar código",
  codeTitle: "Revisa tu correo",
  codeIntro: "Enviamos un código de 6 dígitos a {{email}}. Es válido durante 10 minutos.",
  code: "Código de acceso",
  codeLength: "Escribe los 6 dígitos.",
  submit: "Iniciar sesión",
  resend: "Enviar otro código",
  resent: "Te enviamos un código nuevo",
  changeEmail: "Cambiar correo",
};

export const signInErrors: typeof english.signInErrors = {
  invalid_code: "El código es incorrecto o ya venció. Revísalo o pide uno nuevo.",
};
