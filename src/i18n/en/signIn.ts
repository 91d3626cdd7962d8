export const signIn = {
  tagline: "Vendor access",
  greeting: { morning: "Good morning", afternoon: "Good afternoon", evening: "Good evening" },
  intro: "Enter your work email and we’ll send you a code. New here? It also creates your account.",
  email: "Work email",
  emailPlaceholder: "name@example.com",
  sendCode: "Send code",
  codeTitle: "Check your email",
  codeIntro: "We sent a 6-digit code to {{email}}. It works for 10 minutes.",
  code: "Sign-in code",
  codeLength: "Enter all 6 digits.",
  submit: "Sign in",
  resend: "Send a new code",
  resent: "We sent you a new code",
  changeEmail: "Change email",
};

export const signInErrors = {
  invalid_code: "That code is wrong or has expired. Check it or send a new one.",
};
