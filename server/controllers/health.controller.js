export async function checkHealth({ database }) {
  await database.request.authenticate();
  return { data: { status: 'ok' } };
}
