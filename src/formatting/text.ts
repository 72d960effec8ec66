export interface Message {
  title: string;
  body: string;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the present parts with a middle dot. */
export function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Replaces the spaces inside each quantity with no-break spaces, so that it never wraps. */
export function keepQuantitiesWhole(text: string): string {
  return text.replace(/pH \d|[\d¼½¾] (fl oz|mL|ppm|tsp|gal|g|L)\b/g, (quantity) =>
    quantity.replace(/ /g, '\u00a0'),
  );
}
