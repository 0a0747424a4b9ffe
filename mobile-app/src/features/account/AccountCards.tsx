export function AccountCards() {
  return null;
}
