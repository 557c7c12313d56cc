/** Joins the facts of one subtitle with a middle dot, skipping those that are absent. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
