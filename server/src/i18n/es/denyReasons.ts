export const denyReasons = {
  photo_mismatch: "La foto no coincide",
  not_at_desk: "No está en el puesto",
  not_expected: "No se le espera hoy",
};
