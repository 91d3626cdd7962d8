export async function fetchOverview(member, query = {}) {
  const response = await member.api.get("/overview").query(query).expect(200);
  return response.body;
}
