/** Scans the tenant's location as `employee` and grants the visit. */
export async function admitEmployee({ security, location }, employee) {
  const { id } = await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  return security.api.post(`/visits/${id}/decision`, { decision: "grant" });
}
