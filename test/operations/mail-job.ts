/** Returns a statement that adds a mail job whose key is `recipient`. */
export function buildMailJobSql(recipient: string) {
  const payload = JSON.stringify({ to: recipient, language: 'pt', title: 'Olá', paragraphs: [] });
  return `select graphile_worker.add_job('send_mail', '${payload}', job_key => '${recipient}')`;
}
