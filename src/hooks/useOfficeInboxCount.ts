export function useOfficeInboxCount(): number {
  return 0;
}
