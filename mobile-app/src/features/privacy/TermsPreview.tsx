export function TermsPreview() {
  return null;
}
