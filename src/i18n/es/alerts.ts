import type * as english from "../en/alerts";

export const alerts: typeof english.alerts = {
  title: "Alertas",
  unreadCount: "{{countText}} sin leer",
  subtitle: "Las más recientes primero",
  unread: "Sin leer",
  markAllRead: "Marcar todo como leído",
  emptyTitle: "Aún no hay alertas",
  emptyMessage:
    "Las llegadas, las aprobaciones y los documentos por vencer aparecen aquí al momento.",
};
