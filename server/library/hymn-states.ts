// These subqueries use no join. Right after a bulk write the planner's statistics are stale, and it
// would run a join of the two tables as a nested loop, in quadratic time.

/** The rows that the write $1 replaced or wrote. A later write may have replaced the latter too. */
export const STATES_OF_WRITE = `(
  SELECT * FROM hymn_revisions WHERE $1 IN (version, replaced_version)
  UNION ALL
  SELECT NULL::int, * FROM hymns WHERE version = $1
) AS states`;

/** One row for each hymn that the write $1 changed: as written, or as it was if deleted. */
export const CHANGED_HYMNS = `(
  SELECT DISTINCT ON (id) id, title, songbook_id, number FROM ${STATES_OF_WRITE}
  ORDER BY id, version DESC
) AS changed`;
