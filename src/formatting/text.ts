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
