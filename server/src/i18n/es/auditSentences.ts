import type * as english from "../en/auditSentences.js";

export const auditSentences: typeof english.auditSentences = {
  "account.update": ({ actor }) => `${actor} actualizó su cuenta`,
  "account.delete": ({ actor }) => `${actor} eliminó su cuenta`,
  "facility.create": ({ actor, subject }) => `${actor} creó ${subject}`,
  "facility.update": ({ actor, subject }) => `${actor} cambió los ajustes de ${subject}`,
  "facility.regenerate_invite_code": ({ actor }) =>
    `${actor} reemplazó el código de invitación para proveedores`,
  "location.create": ({ actor, subject }) => `${actor} agregó la ubicación ${subject}`,
  "location.update": ({ actor, subject }) => `${actor} cambió la ubicación ${subject}`,
  "location.regenerate_qr_token": ({ actor, subject }) =>
    `${actor} reemplazó el código QR de ${subject}`,
  "resource.create": ({ actor, subject }) => `${actor} agregó ${subject}`,
  "resource.update": ({ actor, subject }) => `${actor} cambió ${subject}`,
  "invitation.create": ({ actor, subject, role }) => `${actor} invitó a ${subject} como ${role}`,
  "invitation.accept": ({ actor, role }) => `${actor} se unió como ${role}`,
  "invitation.decline": ({ actor, role }) => `${actor} rechazó unirse como ${role}`,
  "invitation.revoke": ({ actor, subject }) => `${actor} revocó la invitación de ${subject}`,
  "staff.update": ({ actor, subject, role }) =>
    `${actor} cambió el acceso de ${subject}, ahora ${role}`,
  "staff.remove": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} dejó el equipo` : `${actor} quitó a ${subject} del equipo`,
  "vendor.create": ({ actor, subject }) => `${actor} creó ${subject}`,
  "vendor.update": ({ actor, subject }) => `${actor} cambió el perfil de ${subject}`,
  "vendor.regenerate_invite_code": ({ actor }) =>
    `${actor} reemplazó el código de invitación para empleados`,
  "vendor.join": ({ actor, subject }) => `${actor} solicitó acceso para ${subject}`,
  "vendor.approve": ({ actor, subject }) => `${actor} aprobó al proveedor ${subject}`,
  "vendor.deny": ({ actor, subject }) => `${actor} denegó el acceso a ${subject}`,
  "vendor.suspend": ({ actor, subject }) => `${actor} suspendió a ${subject}`,
  "vendor.reinstate": ({ actor, subject }) => `${actor} restableció el acceso de ${subject}`,
  "vendor.lock": ({ subject, document }) => `Se bloqueó a ${subject} porque venció «${document}»`,
  "vendor.unlock": ({ subject }) => `Se levantó el bloqueo de ${subject}`,
  "group.create": ({ actor, subject }) => `${actor} agregó el grupo ${subject}`,
  "group.update": ({ actor, subject }) => `${actor} cambió el grupo ${subject}`,
  "employee.create": ({ actor, subject }) => `${actor} inscribió a ${subject}`,
  "employee.import": ({ actor, recordCount }) =>
    `${actor} importó ${recordCount} ${recordCount === 1 ? "empleado" : "empleados"}`,
  "employee.join": ({ subject }) => `${subject} se unió a su empresa`,
  "employee.update": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} actualizó su perfil` : `${actor} actualizó el perfil de ${subject}`,
  "employee.disable": ({ actor, subject }) => `${actor} desactivó el perfil de ${subject}`,
  "employee.enable": ({ actor, subject }) => `${actor} activó el perfil de ${subject}`,
  "employee.submit": ({ actor, subject }) => `${actor} solicitó la aprobación de ${subject}`,
  "employee.withdraw": ({ actor, subject }) => `${actor} retiró a ${subject} de la instalación`,
  "employee.approve": ({ actor, subject }) => `${actor} aprobó a ${subject}`,
  "employee.reject": ({ actor, subject }) => `${actor} rechazó a ${subject}`,
  "employee.update_portrait": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} actualizó su retrato` : `${actor} actualizó el retrato de ${subject}`,
  "employee.delete_portrait": ({ actor, subject, isSelf }) =>
    isSelf ? `${actor} eliminó su retrato` : `${actor} eliminó el retrato de ${subject}`,
  "employee.delete_files": ({ subject }) => `Se eliminaron los archivos personales de ${subject}`,
  "document.upload": ({ actor, subject, isSelf, document }) =>
    isSelf
      ? `${actor} subió su documento «${document}»`
      : `${actor} subió «${document}» de ${subject}`,
  "document.share": ({ actor, subject, isSelf, document }) =>
    isSelf
      ? `${actor} compartió su documento «${document}»`
      : `${actor} compartió «${document}» de ${subject}`,
  "document.open": ({ actor, subject, document }) => `${actor} abrió «${document}» de ${subject}`,
  "document.approve": ({ actor, subject, document }) =>
    `${actor} aprobó «${document}» de ${subject}`,
  "document.reject": ({ actor, subject, document }) =>
    `${actor} rechazó «${document}» de ${subject}`,
  "document.expire": ({ subject, document }) => `Venció «${document}» de ${subject}`,
  "access_window.create": ({ actor, subject }) =>
    `${actor} agregó un horario de acceso para ${subject}`,
  "access_window.update": ({ actor, subject }) =>
    `${actor} cambió un horario de acceso de ${subject}`,
  "access_window.delete": ({ actor, subject }) =>
    `${actor} eliminó un horario de acceso de ${subject}`,
  "access_override.create": ({ actor, subject, durationHours }) =>
    `${actor} dio a ${subject} un acceso único de ${durationHours} ${durationHours === 1 ? "hora" : "horas"}`,
  "access_override.revoke": ({ actor, subject }) => `${actor} revocó el acceso único de ${subject}`,
  "booking.create": ({ actor, subject }) => `${actor} reservó ${subject}`,
  "booking.update": ({ actor, subject }) => `${actor} cambió una reserva de ${subject}`,
  "booking.delete": ({ actor, subject }) => `${actor} eliminó una reserva de ${subject}`,
  "visit.request": ({ subject }) => `${subject} escaneó el código QR y solicitó entrar`,
  "visit.request_by_name": ({ actor, subject }) =>
    `${actor} inició un registro por nombre para ${subject}`,
  "visit.alarm": ({ subject }) => `${subject} no superó el control de acceso y generó una alarma`,
  "visit.ask_admin": ({ actor, subject }) =>
    `${actor} consultó a un administrador sobre ${subject}`,
  "visit.escalate": ({ subject }) =>
    `Se avisó a los administradores de que ${subject} seguía esperando`,
  "visit.grant": ({ actor, subject }) => `${actor} permitió la entrada a ${subject}`,
  "visit.deny": ({ actor, subject }) => `${actor} denegó la entrada a ${subject}`,
  "visit.cancel": ({ subject }) => `${subject} canceló su solicitud de entrada`,
  "visit.time_out": ({ subject }) => `La solicitud de ${subject} caducó sin respuesta`,
  "visit.supersede": ({ subject }) => `La alarma de ${subject} se reemplazó por un nuevo registro`,
  "visit.flag": ({ subject }) => `${subject} perdió la autorización mientras estaba en el sitio`,
  "visit.enable_auto_check_out": ({ subject }) => `Se activó la salida automática de ${subject}`,
  "visit.disable_auto_check_out": ({ subject }) =>
    `Se desactivó la salida automática de ${subject}`,
  "visit.check_out": ({ actor, subject, isSelf }) =>
    isSelf ? `${subject} registró su salida` : `${actor} registró la salida de ${subject}`,
  "visit.auto_check_out": ({ subject }) =>
    `${subject} salió y su salida se registró automáticamente`,
  "roll_call.start": ({ actor, recordCount }) =>
    `${actor} inició un pase de lista con ${recordCount} en el sitio`,
  "roll_call.mark_safe": ({ actor, subject, isSelf }) =>
    isSelf ? `${subject} avisó que está a salvo` : `${actor} marcó a ${subject} a salvo`,
  "roll_call.unmark_safe": ({ actor, subject }) => `${actor} marcó a ${subject} como sin localizar`,
  "roll_call.end": ({ actor, recordCount }) =>
    `${actor} finalizó el pase de lista con ${recordCount} sin localizar`,
  "report.create": ({ actor, subject }) => `${actor} guardó el informe ${subject}`,
  "report.update": ({ actor, subject }) => `${actor} cambió el informe ${subject}`,
  "report.delete": ({ actor, subject }) => `${actor} eliminó el informe ${subject}`,
  "report.email": ({ actor, subject }) => `${actor} envió por correo el informe ${subject}`,
};
