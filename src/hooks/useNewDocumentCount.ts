export function useNewDocumentCount(): number {
  return 0;
}
