import type * as english from "../en/vendors.js";

export const vendorNotifications: typeof english.vendorNotifications = {
  vendor_joined: ({ vendorName }) => ({
    title: "Nuevo proveedor",
    body: `${vendorName} se unió con tu código de invitación y espera tu aprobación.`,
  }),
};
