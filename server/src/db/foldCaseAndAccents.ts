import { type SQL, sql } from "drizzle-orm";

/** `translate` searches its list in order, so listing these first keeps it fast for plain names. */
const COMMON_CHARACTERS = " aeinorlstmcdhubgkpvyfjwzqx";

const ACCENTED_LETTERS =
  "àáâãäåāăąạảấầẩẫậắằẳẵặçćčďèéêëēėęěẹẻẽếềểễệğìíîïĩīįỉịľñńňòóôõöōőơọỏốồổỗộớờởỡợřśşšșţťțùúûüũūůűųưụủứừửữựýÿỳỵỷỹźżž";

/** Includes capitals, because under the C locale `lower` changes only ASCII letters. */
const LETTERS = COMMON_CHARACTERS + ACCENTED_LETTERS + ACCENTED_LETTERS.toUpperCase();
const BASE_LETTERS = LETTERS.toLowerCase()
  .normalize("NFD")
  .replaceAll(/\p{Mark}/gu, "");

const SOURCE_CHARACTERS = `${LETTERS}đĐłŁøØı‘’`;
const TARGET_CHARACTERS = `${BASE_LETTERS}ddllooi''`;

/** Unlike PostgreSQL's `unaccent`, this is immutable, as an index or a generated column requires. */
export function foldCaseAndAccents(text: SQL | string): SQL {
  const characterLists = sql`${SOURCE_CHARACTERS}, ${TARGET_CHARACTERS}`.inlineParams();
  return sql`translate(lower(${text}), ${characterLists})`;
}
