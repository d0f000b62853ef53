/** The first of these names and a count of the rest, such as "Ravi, Amit and 5 more". */
export function firstFew(names, most) {
  const rest = names.length > most ? ` and ${names.length - most} more` : "";
  return names.slice(0, most).join(", ") + rest;
}
