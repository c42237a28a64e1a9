/** The fields of `edited` that differ from `initial`, so that saving a form keeps concurrent edits of the others. */
export function getChangedFields<Fields extends object>(initial: Fields, edited: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in edited) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(initial[name])) changedFields[name] = edited[name];
  }
  return changedFields;
}
