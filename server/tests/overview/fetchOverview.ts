export async function fetchOverview(member) {
  const response = await member.api.get("/overview").expect(200);
  return response.body;
}
